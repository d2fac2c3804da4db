import type { ComponentRef, ReactNode, Ref } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import { formatFullDateAndTime } from '@fivebar/shared-domain';
import { useActiveTheme, useThemedStyles } from '@fivebar/shared-theme';
import { Logo, Typography } from '@fivebar/shared-ui';
import { CONTENT_INSET, createStyles } from './ResultCard.styles';

interface ResultCardProps {
  /** Receives the view to capture: the whole card, on an opaque margin. */
  imageRef: Ref<ComponentRef<typeof View>>;
  onImageLayout: (layout: LayoutRectangle) => void;
  groupName: string;
  savedAt: number;
  /** The card grows past the screen's width to give children this width. */
  minContentWidth: number;
  children: ReactNode;
}

export function ResultCard({
  imageRef,
  onImageLayout,
  groupName,
  savedAt,
  minContentWidth,
  children,
}: ResultCardProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useActiveTheme();
  const minWidth = minContentWidth + 2 * CONTENT_INSET;

  return (
    <ScrollView tabIndex={0}>
      <ScrollView
        horizontal
        tabIndex={0}
        alwaysBounceHorizontal={false}
        contentContainerStyle={[styles.scrollContent, { minWidth }]}
      >
        <View
          ref={imageRef}
          testID="result-image"
          collapsable={false}
          onLayout={({ nativeEvent }) => onImageLayout(nativeEvent.layout)}
          style={styles.image}
        >
          <View style={styles.card}>
            <View style={styles.header}>
              <Typography
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.4}
              >
                {groupName}
              </Typography>
              <Typography
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.4}
              >
                {formatFullDateAndTime(savedAt)}
              </Typography>
            </View>
            {children}
            <View aria-hidden style={styles.brand}>
              <Logo size={20} backgroundColor={colors.surface} />
              <Typography variant="caption" weight="medium" tone="muted">
                Fivebar
              </Typography>
            </View>
          </View>
        </View>
      </ScrollView>
    </ScrollView>
  );
}
