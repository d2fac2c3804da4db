import { renderHook } from '@testing-library/react-native';
import { ThemeProvider } from './ThemeProvider';
import { useThemedStyles } from './useThemedStyles';

const createStyles = ({ colors }) => ({
  screen: { backgroundColor: colors.background },
});

function renderStyles(themeSetting) {
  const wrapper = ({ children }) => (
    <ThemeProvider themeSetting={themeSetting}>{children}</ThemeProvider>
  );
  return renderHook(() => useThemedStyles(createStyles), { wrapper }).result
    .current;
}

test('useThemedStyles shares one styles object between components', () => {
  expect(renderStyles('dark')).toBe(renderStyles('dark'));
});

test.each([
  ['light', '#EAF2F7'],
  ['dark', '#032338'],
])(
  'useThemedStyles uses the %s theme when it is the setting',
  (themeSetting, expectedColor) => {
    expect(renderStyles(themeSetting).screen.backgroundColor).toBe(
      expectedColor,
    );
  },
);
