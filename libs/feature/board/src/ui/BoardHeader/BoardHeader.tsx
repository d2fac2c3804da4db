import { useAppNavigation } from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import { IconButton, ScreenHeader } from '@fivebar/shared-ui';
import { SortChip } from '../SortChip/SortChip';

const MIN_WHEEL_COUNTER_COUNT = 2;

export function BoardHeader() {
  const navigation = useAppNavigation();
  const groupName = useBoard(({ group }) => group.name);
  const counterCount = useBoard(({ counters }) => counters.length);

  return (
    <ScreenHeader
      title={groupName}
      accessory={<SortChip />}
      actions={
        <>
          <IconButton
            icon="ferris-wheel"
            label="Random wheel"
            isDisabled={counterCount < MIN_WHEEL_COUNTER_COUNT}
            onPress={() => navigation.navigate('Wheel')}
          />
          <IconButton
            icon="history"
            label="History"
            onPress={() => navigation.navigate('History')}
          />
          <IconButton
            icon="dots-vertical"
            label="Menu"
            onPress={() => navigation.navigate('BoardMenu')}
          />
        </>
      }
    />
  );
}
