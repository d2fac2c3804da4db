import {
  getButton,
  queryButton,
  renderRoute,
  runAccessibilityAction,
} from '@fivebar/test/support';
import { fireEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SwipeableRow } from './SwipeableRow';

function renderRow() {
  const onPress = jest.fn();
  const onDelete = jest.fn();
  const actions = [
    { label: 'Delete', icon: 'trash-can-outline', onPress: onDelete },
  ];
  renderRoute(
    <SwipeableRow actions={actions} onPress={onPress}>
      <Text>Rummy</Text>
    </SwipeableRow>,
  );
  return {
    row: getButton('Rummy'),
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

  expect(queryButton('Delete')).toBeNull();
});

test('an accessibility action calls the handler of the swipe action', () => {
  const { row, onDelete } = renderRow();

  runAccessibilityAction(row, 'Delete');

  expect(onDelete).toHaveBeenCalledTimes(1);
});
