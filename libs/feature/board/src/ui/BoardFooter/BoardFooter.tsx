import { getUndoStep } from '@fivebar/shared-domain';
import { useAppNavigation } from '@fivebar/shared-navigation';
import { useActions, useBoard } from '@fivebar/shared-store';
import {
  IconButton,
  PillButton,
  ToastOutlet,
  useActiveToast,
  type PillButtonProps,
} from '@fivebar/shared-ui';
import { useIsFocused } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { RoundControls } from '../RoundControls/RoundControls';
import { styles } from './BoardFooter.styles';

// The window widths, at a font scale of 1, from which Undo and Add have room for their labels.
const MIN_LABELED_WIDTH = 240;
const MIN_LABELED_WIDTH_WITH_ROUNDS = 385;

/** A toast takes the place of the controls, except that an undoNotice leaves Undo in place. */
export function BoardFooter({ hasControls }: { hasControls: boolean }) {
  const navigation = useAppNavigation();
  const { undoLatestStep } = useActions();
  const tracksRounds = useBoard(({ group }) => group.tracksRounds);
  const canUndo = useBoard(
    ({ group, latestChange }) => getUndoStep(group, latestChange) !== null,
  );
  const activeToast = useActiveToast();
  const toast = useIsFocused() ? activeToast : null;
  const { width, fontScale } = useWindowDimensions();
  const hasLabels =
    width / fontScale >=
    (tracksRounds ? MIN_LABELED_WIDTH_WITH_ROUNDS : MIN_LABELED_WIDTH);

  return (
    <View style={styles.footer}>
      {hasControls && (!toast || toast.kind === 'undoNotice') && (
        <FooterButton
          icon="undo"
          label="Undo"
          hasLabel={hasLabels}
          isDisabled={!canUndo}
          onPress={undoLatestStep}
        />
      )}
      {toast && (
        <View style={styles.toast}>
          <ToastOutlet />
        </View>
      )}
      {hasControls && !toast && (
        <>
          {tracksRounds && <RoundControls />}
          <FooterButton
            icon="plus"
            label="Counter"
            accessibilityLabel="Add a counter"
            hasLabel={hasLabels}
            onPress={() => navigation.navigate('CounterEditor', {})}
          />
        </>
      )}
    </View>
  );
}

interface FooterButtonProps extends PillButtonProps {
  icon: NonNullable<PillButtonProps['icon']>;
  hasLabel: boolean;
}

function FooterButton({ hasLabel, ...props }: FooterButtonProps) {
  const {
    icon,
    label,
    accessibilityLabel = label,
    isDisabled,
    onPress,
  } = props;
  return hasLabel ? (
    <PillButton variant="text" {...props} />
  ) : (
    <IconButton
      icon={icon}
      label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.iconButton}
    />
  );
}
