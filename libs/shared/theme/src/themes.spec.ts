import {
  CUSTOM_COLOR_OPTIONS,
  DEFAULT_PALETTES,
  getContrastRatio,
  getForegroundColor,
} from '@fivebar/shared-domain';
import { darkTheme, lightTheme } from './themes';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_ROLE_PAIRS = [
  ...['text', 'textMuted', 'accent', 'danger'].flatMap((textRole) =>
    ['background', 'surface', 'surfaceRaised'].map((backgroundRole) => [
      textRole,
      backgroundRole,
    ]),
  ),
  ['onAccent', 'accent'],
  ['onDangerFill', 'dangerFill'],
];

describe.each([
  ['lightTheme', lightTheme],
  ['darkTheme', darkTheme],
])('%s', (_themeName, { colors, paper }) => {
  test.each(TEXT_ROLE_PAIRS)(
    '%s on %s has a contrast of at least 4.5',
    (textRole, backgroundRole) => {
      expect(
        getContrastRatio(colors[textRole], colors[backgroundRole]),
      ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('maps every Paper color role to a theme color', () => {
    const { elevation, ...colorsByRole } = paper.colors;
    const paperColors = Object.values({ ...colorsByRole, ...elevation });

    expect([...Object.values(colors), 'transparent']).toEqual(
      expect.arrayContaining(paperColors),
    );
  });
});

test.each([
  ...new Set([
    ...Object.values(DEFAULT_PALETTES).flat(),
    ...CUSTOM_COLOR_OPTIONS,
  ]),
])(
  'text on the counter color %s has a contrast of at least 4.5',
  (colorHex) => {
    expect(
      getContrastRatio(getForegroundColor(colorHex), colorHex),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
