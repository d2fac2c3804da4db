import type { ScreenProps } from '@fivebar/shared-navigation';
import { useActions, useBoard } from '@fivebar/shared-store';
import {
  ListRow,
  Panel,
  SheetContainer,
  useSubmitHandler,
  type IconName,
} from '@fivebar/shared-ui';

export function BoardMenuSheet({ navigation }: ScreenProps<'BoardMenu'>) {
  const { duplicateGroup } = useActions();
  const { id: groupId, name } = useBoard(({ group }) => group);

  return (
    <SheetContainer title={name}>
      <Panel placement="surface">
        <MenuRow
          icon="flag-checkered"
          label="Reset all"
          onSelect={() =>
            navigation.popTo('GroupBoard', { command: 'resetAll' })
          }
        />
        <MenuRow
          icon="format-list-bulleted"
          label="Score log"
          onSelect={() =>
            navigation.replace('ScoreLog', { initialView: 'changes' })
          }
        />
        <MenuRow
          icon="tray-arrow-up"
          label="Export CSV"
          onSelect={() =>
            navigation.popTo('GroupBoard', { command: 'exportCsv' })
          }
        />
      </Panel>
      <Panel placement="surface">
        <MenuRow
          icon="account-multiple-plus-outline"
          label="Add several"
          onSelect={() => navigation.replace('CounterListEditor')}
        />
        <MenuRow
          icon="pencil-outline"
          label="Edit group"
          onSelect={() => navigation.replace('GroupEditor', { groupId })}
        />
        <MenuRow
          icon="content-copy"
          label="Duplicate group"
          onSelect={() => {
            if (duplicateGroup(groupId)) navigation.goBack();
          }}
        />
      </Panel>
    </SheetContainer>
  );
}

interface MenuRowProps {
  icon: IconName;
  label: string;
  onSelect: () => void;
}

function MenuRow({ icon, label, onSelect }: MenuRowProps) {
  return (
    <ListRow icon={icon} label={label} onPress={useSubmitHandler(onSelect)} />
  );
}
