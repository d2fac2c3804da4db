import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { durations, useThemedStyles } from '@fivebar/shared-theme';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layoutStyles } from '../../layoutStyles';
import { Backdrop } from '../Backdrop/Backdrop';
import { Icon, type IconName } from '../Icon/Icon';
import { PillButton } from '../PillButton/PillButton';
import { Typography } from '../Typography/Typography';
import { createStyles } from './ConfirmDialog.styles';

export interface DialogContentProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called at most once each time the dialog opens, after onClose. */
  onConfirm: () => void;
  /** Called for both answers, the backdrop and Android back. */
  onClose: () => void;
}

export function DialogContent({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: DialogContentProps) {
  const styles = useThemedStyles(createStyles);
  const isConfirmedRef = useRef(false);
  useAndroidBack(onClose);
  useAnnouncement(`${title}\n${message}`);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const handleConfirm = () => {
    if (isConfirmedRef.current) return;
    isConfirmedRef.current = true;
    onClose();
    onConfirm();
  };

  return (
    <Animated.View
      entering={FadeIn.duration(durations.short)}
      style={styles.overlay}
    >
      <Backdrop onPress={onClose} />
      <SafeAreaView style={styles.frame}>
        <View
          role="alertdialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          <ScrollView
            alwaysBounceVertical={false}
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            <Icon
              name={icon}
              size={36}
              tone={isDestructive ? 'danger' : 'default'}
            />
            <Typography role="heading" variant="heading" isCentered>
              {title}
            </Typography>
            <Typography isCentered>{message}</Typography>
          </ScrollView>
          <View style={layoutStyles.buttonRow}>
            <PillButton
              variant="secondary"
              label={cancelLabel}
              onPress={onClose}
              style={layoutStyles.rowButton}
            />
            <PillButton
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={handleConfirm}
              style={layoutStyles.rowButton}
            />
          </View>
        </View>
      </SafeAreaView>
    </Animated.View>
  );
}
