import { useIsFocused } from '@react-navigation/native';
import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useThemedStyles } from '@fivebar/shared-theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useSheetPosition } from '../../hooks/useSheetPosition';
import { useCloseRoute } from '../../hooks/useSubmitHandler';
import { Backdrop } from '../Backdrop/Backdrop';
import { ConfirmDialog } from '../ConfirmDialog/ConfirmDialog';
import { IconButton } from '../IconButton/IconButton';
import { RouteLayer } from '../RouteLayer/RouteLayer';
import { ToastOutlet } from '../ToastOutlet/ToastOutlet';
import { Typography } from '../Typography/Typography';
import { createStyles } from './SheetContainer.styles';

interface SheetContainerProps {
  /** The heading and the accessible name of the sheet. */
  title: string;
  isTitleHidden?: boolean;
  /** Drawn beside Close in place of title, to save a row in a small window. */
  headerContent?: ReactNode;
  /** Pinned below the scrolling body, above the keyboard. */
  footer?: ReactNode;
  /** Asks before Close, the backdrop, a swipe or Android back dismisses the sheet. */
  hasUnsavedChanges?: boolean;
  maxWidth?: number;
  bodyRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

/** Draws a route with `presentation: 'transparentModal'` and `animation: 'fade'` as a sheet. */
export function SheetContainer({
  title,
  isTitleHidden = false,
  headerContent,
  footer,
  hasUnsavedChanges = false,
  maxWidth = sizes.maxSheetWidth,
  bodyRef,
  children,
}: SheetContainerProps) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const closeRoute = useCloseRoute();
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);

  const requestClose = () => {
    if (hasUnsavedChanges) setIsDiscardDialogOpen(true);
    else closeRoute();
  };
  const { swipeGesture, positionStyle } = useSheetPosition(
    requestClose,
    hasUnsavedChanges,
  );
  useAndroidBack(requestClose, useIsFocused());

  const outerPadding = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const hasHeaderContent = Boolean(headerContent);
  const isHeaderTall = hasHeaderContent || (!isTitleHidden && !isShortWindow);
  const sheetLayout = { maxWidth, paddingBottom: insets.bottom };

  return (
    <RouteLayer>
      <Backdrop onPress={requestClose} />
      <View
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={requestClose}
        style={[styles.frame, outerPadding]}
      >
        <ToastOutlet style={styles.toast} />
        <Animated.View style={[styles.sheet, sheetLayout, positionStyle]}>
          <GestureDetector gesture={swipeGesture}>
            <View
              collapsable={false}
              style={[styles.header, isHeaderTall && styles.tallHeader]}
            >
              <View style={styles.grabber} />
              {hasHeaderContent && (
                <View style={styles.headerContent}>{headerContent}</View>
              )}
              {!isTitleHidden && !hasHeaderContent && (
                <Typography
                  role="heading"
                  variant="heading"
                  numberOfLines={2}
                  maxFontSizeMultiplier={1.5}
                  style={styles.title}
                >
                  {title}
                </Typography>
              )}
              <IconButton icon="close" label="Close" onPress={requestClose} />
            </View>
          </GestureDetector>
          <ScrollView
            ref={bodyRef}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.bodyContent}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </View>
      <ConfirmDialog
        isOpen={isDiscardDialogOpen}
        icon="pencil-off-outline"
        title="Discard changes?"
        message="What you changed here isn't saved yet."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        isDestructive
        onConfirm={closeRoute}
        onClose={() => setIsDiscardDialogOpen(false)}
      />
    </RouteLayer>
  );
}
