import type { BackupProblem } from '@fivebar/shared-domain';
import { useActions, useAppState } from '@fivebar/shared-store';
import { useThemedStyles } from '@fivebar/shared-theme';
import {
  Icon,
  PillButton,
  SheetContainer,
  Typography,
  useAnnouncement,
} from '@fivebar/shared-ui';
import { View } from 'react-native';
import { describeProblem } from '../../describeProblem';
import { createStyles } from './BackupProblemSheet.styles';

export function BackupProblemSheet({ problem }: { problem: BackupProblem }) {
  const styles = useThemedStyles(createStyles);
  const { pickBackupFile } = useActions();
  const isPickingBackup = useAppState((state) => state.isPickingBackup);
  const { title, message } = describeProblem(problem);
  useAnnouncement(`${title}. ${message}`);

  return (
    <SheetContainer
      title="Restore a backup"
      isTitleHidden
      footer={
        <PillButton
          label="Choose another file"
          isLoading={isPickingBackup}
          onPress={() => void pickBackupFile()}
        />
      }
    >
      <View style={styles.content}>
        <View style={styles.iconDisc}>
          <Icon name="file-alert-outline" size={36} tone="danger" />
        </View>
        <Typography role="heading" variant="heading" isCentered>
          {title}
        </Typography>
        <Typography isCentered>{message}</Typography>
        <Typography variant="caption" tone="muted" isCentered>
          Nothing on this device was changed.
        </Typography>
      </View>
    </SheetContainer>
  );
}
