import {
  pressButton,
  queryButton,
  renderRoute,
  simulateAndroidBackButton,
} from '@fivebar/test/support';
import { act } from '@testing-library/react-native';
import { ScreenContainer } from '../ScreenContainer/ScreenContainer';
import { ScreenHeader } from '../ScreenHeader/ScreenHeader';
import { ConfirmDialog } from './ConfirmDialog';

function renderOpenDialog() {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  renderRoute(
    <ScreenContainer>
      <ScreenHeader title="Rummy" />
      <ConfirmDialog
        isOpen
        icon="flag-checkered"
        title="Reset all"
        message="Reset to 0?"
        confirmLabel="Reset"
        {...handlers}
      />
    </ScreenContainer>,
  );
  return handlers;
}

afterEach(() => jest.restoreAllMocks());

test('two presses on confirm call onConfirm once', () => {
  const { onConfirm } = renderOpenDialog();

  pressButton('Reset');
  pressButton('Reset');

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('Cancel closes the dialog without confirming', () => {
  const { onClose, onConfirm } = renderOpenDialog();

  pressButton('Cancel');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test('Android back closes the dialog', () => {
  const pressBack = simulateAndroidBackButton();
  const { onClose } = renderOpenDialog();

  act(() => {
    pressBack();
  });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('an open dialog hides the screen from screen readers', () => {
  renderOpenDialog();

  expect(queryButton('Back')).toBeNull();
});
