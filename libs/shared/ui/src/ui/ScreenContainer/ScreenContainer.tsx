import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThemedStyles } from '@fivebar/shared-theme';
import { RouteLayer } from '../RouteLayer/RouteLayer';
import { ToastOutlet } from '../ToastOutlet/ToastOutlet';
import { createStyles } from './ScreenContainer.styles';

interface ScreenContainerProps {
  children: ReactNode;
  /** Pinned below children, above the keyboard. */
  footer?: ReactNode;
  /** 'panel' draws the footer on a surface that extends to the bottom edge. */
  footerVariant?: 'plain' | 'panel';
  floatingAction?: ReactNode;
  isFullWidth?: boolean;
  /** Extends children to the bottom edge. Their scroll view must end with BottomInsetSpacer. */
  isEdgeToEdge?: boolean;
  /** False for a screen that renders its own ToastOutlet. */
  hasToastOutlet?: boolean;
}

export function ScreenContainer({
  children,
  footer,
  footerVariant = 'plain',
  floatingAction,
  isFullWidth = false,
  isEdgeToEdge = false,
  hasToastOutlet = true,
}: ScreenContainerProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const outerPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const bottomPadding = { paddingBottom: isEdgeToEdge ? 0 : insets.bottom };
  const overlayMargin = { marginBottom: isEdgeToEdge ? insets.bottom : 0 };
  const hasFooter = Boolean(footer);

  return (
    <RouteLayer>
      <View style={[styles.screen, outerPadding]}>
        <View style={[styles.column, !isFullWidth && styles.limitedColumn]}>
          <View style={styles.body}>
            {children}
            <View style={[styles.overlay, overlayMargin]}>
              {hasToastOutlet && <ToastOutlet />}
              {Boolean(floatingAction) && (
                <View style={styles.floatingAction}>{floatingAction}</View>
              )}
            </View>
          </View>
          <View
            style={[
              bottomPadding,
              hasFooter && footerVariant === 'panel' && styles.footerPanel,
            ]}
          >
            {hasFooter && <View style={styles.footer}>{footer}</View>}
          </View>
        </View>
      </View>
    </RouteLayer>
  );
}
