import { useAppNavigation } from '@fivebar/shared-navigation';
import { useBoard } from '@fivebar/shared-store';
import { IconButton, ScreenHeader } from '@fivebar/shared-ui';
import { SortChip } from '../SortChip/SortChip';
import { WheelButton } from '../WheelButton/WheelButton';

export function BoardHeader() {
  const navigation = useAppNavigation();
  const groupName = useBoard(({ group }) => group.name);

  return (
    <ScreenHeader
      title={groupName}
      accessory={<SortChip />}
      actions={
        <>
          <WheelButton />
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
