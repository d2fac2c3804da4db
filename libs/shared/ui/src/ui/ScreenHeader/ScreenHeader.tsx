import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useThemedStyles } from '@fivebar/shared-theme';
import { useIsNarrowForText } from '../../hooks/useIsNarrowForText';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useCloseRoute } from '../../hooks/useSubmitHandler';
import { IconButton } from '../IconButton/IconButton';
import { Typography } from '../Typography/Typography';
import { createStyles } from './ScreenHeader.styles';

const LONG_TITLE_LENGTH = 16;

interface ScreenHeaderProps {
  title: string;
  /** Muted text at the end of the title row. */
  subtitle?: string;
  /** A control at the end of the title row. */
  accessory?: ReactNode;
  actions?: ReactNode;
  navigationButton?: 'back' | 'close';
  /** Drawn in place of the navigation button. */
  leading?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  accessory,
  actions,
  navigationButton = 'back',
  leading,
}: ScreenHeaderProps) {
  const styles = useThemedStyles(createStyles);
  const isShortWindow = useIsShortWindow();
  const isNarrowForText = useIsNarrowForText();
  const closeRoute = useCloseRoute();
  const isTitleReduced =
    isShortWindow || isNarrowForText || title.length > LONG_TITLE_LENGTH;

  const navigationControl =
    navigationButton === 'back' ? (
      <IconButton
        icon="chevron-left"
        iconSize={32}
        label="Back"
        onPress={closeRoute}
      />
    ) : (
      <IconButton icon="close" label="Close" onPress={closeRoute} />
    );

  const titleRow = (
    <View style={[styles.titleRow, isShortWindow && styles.inlineTitleRow]}>
      <Typography
        role="heading"
        variant="title"
        fontSize={isTitleReduced ? 23 : undefined}
        numberOfLines={isShortWindow ? 1 : 2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Typography>
      {subtitle !== undefined && (
        <Typography
          tone="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.subtitle}
        >
          {subtitle}
        </Typography>
      )}
      {accessory}
    </View>
  );

  return (
    <View>
      <View style={styles.toolbar}>
        <View style={styles.leading}>{leading ?? navigationControl}</View>
        {isShortWindow && titleRow}
        <View style={styles.actions}>{actions}</View>
      </View>
      {!isShortWindow && titleRow}
      <View style={styles.rule} />
    </View>
  );
}
