import { getPackageName, listModules, sumPackageSizes } from './modules';

test.each([
  ['/node_modules/uuid/dist/v4.js', 'uuid'],
  [
    '/node_modules/@react-navigation/core/lib/index.js',
    '@react-navigation/core',
  ],
  ['/node_modules/expo/node_modules/color/index.js', 'color'],
  ['/libs/shared/ui/src/index.ts', null],
])('getPackageName maps %s to %p', (sourcePath, expectedName) => {
  expect(getPackageName(sourcePath)).toBe(expectedName);
});

test('listModules measures each section up to the start of the next', () => {
  const sections = [
    { offset: { line: 0 }, map: { sources: ['/first.js'] } },
    { offset: { line: 2 }, map: { sources: ['/second.js'] } },
  ];

  expect(listModules('a();\nb();\nc();', { sections })).toEqual([
    { sourcePath: '/first.js', sizeBytes: 8 },
    { sourcePath: '/second.js', sizeBytes: 4 },
  ]);
});

test('sumPackageSizes sums modules per package, largest first', () => {
  const modules = [
    { sourcePath: '/apps/fivebar/src/main.tsx', sizeBytes: 7 },
    { sourcePath: '/node_modules/uuid/v4.js', sizeBytes: 5 },
    { sourcePath: '/node_modules/uuid/rng.js', sizeBytes: 6 },
  ];

  expect(sumPackageSizes(modules)).toEqual([
    ['uuid', 11],
    ['(workspace)', 7],
  ]);
});
