import {
  getButton,
  pressButton,
  pressButtonTwice,
  renderRoute,
  simulateAndroidBackButton,
} from '@fivebar/test/support';
import { act, screen } from '@testing-library/react-native';
import { useSubmitHandler } from '../../hooks/useSubmitHandler';
import { PillButton } from '../PillButton/PillButton';
import { SheetContainer } from './SheetContainer';

function TestSheet({ hasUnsavedChanges = false, onSave = () => {} }) {
  const handleSave = useSubmitHandler(onSave);
  return (
    <SheetContainer title="Edit group" hasUnsavedChanges={hasUnsavedChanges}>
      <PillButton label="Save" onPress={handleSave} />
    </SheetContainer>
  );
}

afterEach(() => jest.restoreAllMocks());

test('Close dismisses a sheet without unsaved changes', () => {
  const navigation = renderRoute(<TestSheet />);

  pressButton('Close');

  expect(navigation.getCurrentRoute().name).toBe('Bottom');
});

test('Discard dismisses a sheet with unsaved changes', () => {
  const navigation = renderRoute(<TestSheet hasUnsavedChanges />);

  pressButton('Close');
  pressButton('Discard');

  expect(navigation.getCurrentRoute().name).toBe('Bottom');
});

test('Keep editing returns to the sheet', () => {
  renderRoute(<TestSheet hasUnsavedChanges />);

  pressButton('Close');
  pressButton('Keep editing');

  expect(getButton('Save')).toBeOnTheScreen();
});

test('Android back asks before discarding unsaved changes', () => {
  const pressBack = simulateAndroidBackButton();
  renderRoute(<TestSheet hasUnsavedChanges />);

  act(() => {
    pressBack();
  });

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('goBack dismisses a sheet with unsaved changes without asking', () => {
  const navigation = renderRoute(<TestSheet hasUnsavedChanges />);

  act(() => navigation.goBack());

  expect(navigation.getCurrentRoute().name).toBe('Bottom');
});

test('a submit handler that closes the sheet runs once for two presses', () => {
  const onSave = jest.fn(() => navigation.goBack());
  const navigation = renderRoute(<TestSheet onSave={onSave} />);

  pressButtonTwice('Save');

  expect(onSave).toHaveBeenCalledTimes(1);
});
