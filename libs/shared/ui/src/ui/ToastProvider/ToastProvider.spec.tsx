import {
  INCLUDE_HIDDEN,
  pressButton,
  renderRoute,
} from '@fivebar/test/support';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ToastOutlet } from '../ToastOutlet/ToastOutlet';
import { ToastProvider } from './ToastProvider';

const NOTICE = {
  id: 1,
  message: 'Saved to history',
  kind: 'notice',
  actions: [],
};

const createUndoNotice = (onPress) => ({
  ...NOTICE,
  kind: 'undoNotice',
  actions: [{ label: 'Undo', onPress }],
});

function renderOutlet(toast, onDismiss) {
  return renderRoute(
    <ToastProvider toast={toast} onDismiss={onDismiss}>
      <ToastOutlet />
    </ToastProvider>,
  );
}

test.each([
  ['without actions', 3000, NOTICE],
  ['with an action', 7000, createUndoNotice(() => {})],
])('a toast %s is dismissed after %i ms', (_description, timeoutMs, toast) => {
  const onDismiss = jest.fn();
  render(<ToastProvider toast={toast} onDismiss={onDismiss} />);

  jest.advanceTimersByTime(timeoutMs - 1);
  expect(onDismiss).not.toHaveBeenCalled();

  jest.advanceTimersByTime(1);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a new toast with the same message restarts the timeout', () => {
  const onDismiss = jest.fn();
  render(<ToastProvider toast={NOTICE} onDismiss={onDismiss} />);
  jest.advanceTimersByTime(2000);

  screen.rerender(
    <ToastProvider toast={{ ...NOTICE, id: 2 }} onDismiss={onDismiss} />,
  );
  jest.advanceTimersByTime(2000);

  expect(onDismiss).not.toHaveBeenCalled();
});

test('a toast is announced to screen readers', () => {
  render(
    <ToastProvider
      toast={{ ...NOTICE, message: 'Nothing to reset.' }}
      onDismiss={() => {}}
    />,
  );

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Nothing to reset.', { queue: true });
});

test('an action calls onDismiss before its own handler', () => {
  const calls = [];
  renderOutlet(
    createUndoNotice(() => calls.push('onPress')),
    () => calls.push('onDismiss'),
  );

  pressButton('Undo');

  expect(calls).toEqual(['onDismiss', 'onPress']);
});

test('pressing the message dismisses the toast', () => {
  const onDismiss = jest.fn();
  renderOutlet(NOTICE, onDismiss);

  fireEvent.press(screen.getByText(NOTICE.message));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('an outlet on a covered route is empty', () => {
  const navigation = renderOutlet(NOTICE, () => {});

  act(() => navigation.navigate('Bottom'));

  expect(screen.queryByText(NOTICE.message, INCLUDE_HIDDEN)).toBeNull();
});
