import { Portal } from 'react-native-paper';
import { useDialogRegistration } from '../RouteLayer/RouteLayer';
import { DialogContent, type DialogContentProps } from './DialogContent';

interface ConfirmDialogProps extends DialogContentProps {
  isOpen: boolean;
}

export function ConfirmDialog({ isOpen, ...contentProps }: ConfirmDialogProps) {
  useDialogRegistration(isOpen);
  if (!isOpen) return null;
  return (
    <Portal>
      <DialogContent {...contentProps} />
    </Portal>
  );
}
