import {
  checkAutolinking,
  checkBytecodeSize,
  checkPaperCopies,
  checkSources,
} from './checks';

test.each([
  '/dev/main.tsx',
  '/test/fakes/index.ts',
  '/libs/shared/domain/src/text.spec.ts',
  '/node_modules/sql.js/dist/sql-wasm.js',
  '/node_modules/react-native-web/dist/index.js',
])('checkSources rejects %s', (sourcePath) => {
  expect(checkSources([sourcePath])).toEqual([
    expect.stringContaining(sourcePath),
  ]);
});

test.each([
  '/apps/fivebar/src/main.tsx',
  '/node_modules/expo/src/dev/index.ts',
])('checkSources accepts %s', (sourcePath) => {
  expect(checkSources([sourcePath])).toEqual([]);
});

test.each([
  ['/node_modules/react-native-paper/lib/module/core/theming.js', 0],
  ['/node_modules/react-native-paper/src/core/theming.tsx', 1],
])('checkPaperCopies for %s returns %d errors', (sourcePath, errorCount) => {
  expect(checkPaperCopies([sourcePath])).toHaveLength(errorCount);
});

test('checkAutolinking reports only the native package that is not linked', () => {
  expect(
    checkAutolinking(
      ['react-native-fs', 'react-native-svg'],
      ['react-native-svg'],
    ),
  ).toEqual([expect.stringContaining('react-native-fs')]);
});

test.each([
  [4_500_000, 0],
  [4_500_001, 1],
])(
  'checkBytecodeSize for %d bytes returns %d errors',
  (sizeBytes, errorCount) => {
    expect(checkBytecodeSize(sizeBytes)).toHaveLength(errorCount);
  },
);
