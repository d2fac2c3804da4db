import { fireEvent, screen } from '@testing-library/react-native';
import { renderRoute } from '@fivebar/test/renderRoute';
import { SwipeableRow } from './SwipeableRow';

function renderRow() {
  const onPress = jest.fn();
  const onDelete = jest.fn();
  const actions = [
    { label: 'Delete', icon: 'trash-can-outline', onPress: onDelete },
  ];
  renderRoute(
    <SwipeableRow label="Rummy" actions={actions} onPress={onPress} />,
  );
  return {
    row: screen.getByRole('button', { name: 'Rummy' }),
    onPress,
    onDelete,
  };
}

test('a press on the row calls onPress', () => {
  const { row, onPress } = renderRow();

  fireEvent.press(row);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a closed row exposes no action tiles', () => {
  renderRow();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('an accessibility action calls the handler of the swipe action', () => {
  const { row, onDelete } = renderRow();

  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
