import boundaries from 'eslint-plugin-boundaries';

const SHARED_LIBRARIES = [
  'domain',
  'services',
  'navigation',
  'theme',
  'data-access',
  'store',
  'ui',
];

/** Libraries behind DeviceServices, which only apps/fivebar/src/adapters may import. */
const SERVICE_LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'expo-keep-awake',
  'react-native-bootsplash',
  'react-native-fs',
  'expo-file-system',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-nitro-modules',
  'react-native-nitro-sqlite',
  'react-native-share',
  'react-native-view-shot',
  'uuid',
];

const PREVIEW_LIBRARIES = [
  'html2canvas-pro',
  'react-dom',
  'react-native-web',
  'sql.js',
];

const previewPattern = {
  group: PREVIEW_LIBRARIES,
  message: 'Only dev/ and test/ may import preview libraries.',
};
const deepImportPattern = {
  regex: '^@fivebar/(feature|shared)-[^/]+/',
  message: 'Import a library by its package name alone.',
};
const servicePattern = {
  group: SERVICE_LIBRARIES,
  message:
    'Use DeviceServices: only apps/fivebar/src/adapters may import this library.',
};
const reactPattern = {
  regex: '^@?react',
  message: 'The domain library must not depend on React.',
};

function allowImports(fromTypes, toTypes, dependency) {
  return {
    from: { element: { types: fromTypes } },
    allow: {
      to: { element: { types: toTypes } },
      ...(dependency && { dependency }),
    },
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: ['**/*.spec.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [previewPattern, deepImportPattern, ...patterns] },
      ],
    },
  };
}

export default [
  {
    files: ['{apps,libs}/**/*.{ts,tsx}'],
    ignores: ['**/*.spec.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: true },
      'boundaries/root-path': import.meta.dirname,
      'boundaries/elements': [
        { type: 'app', pattern: 'apps/*' },
        { type: 'feature', pattern: 'libs/feature/*' },
        ...SHARED_LIBRARIES.map((type) => ({
          type,
          pattern: `libs/shared/${type}`,
        })),
        { type: 'tooling', pattern: ['dev', 'test'] },
      ],
    },
    rules: {
      'boundaries/no-unknown-files': 'error',
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            allowImports(['services', 'navigation', 'theme'], ['domain'], {
              kind: 'type',
            }),
            allowImports(['data-access'], ['domain', 'services']),
            allowImports(['store'], ['domain', 'services', 'data-access']),
            allowImports(['ui'], ['domain', 'theme']),
            allowImports(
              ['feature'],
              SHARED_LIBRARIES.filter((type) => type !== 'data-access'),
            ),
            allowImports(['app'], ['feature', ...SHARED_LIBRARIES]),
          ],
        },
      ],
    },
  },
  restrictImports('{apps,libs}/**/*.{ts,tsx}', servicePattern),
  restrictImports('apps/fivebar/src/adapters/**/*.ts'),
  restrictImports('libs/shared/domain/**/*.ts', servicePattern, reactPattern),
];
