import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  renderRoute,
  simulateAndroidBackButton,
} from '@fivebar/test/renderRoute';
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

  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));
  fireEvent.press(screen.getByRole('button', { name: 'Reset' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('Cancel closes the dialog without confirming', () => {
  const { onClose, onConfirm } = renderOpenDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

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

  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
