import { execFileSync } from 'node:child_process';
import path from 'node:path';

const BOUNDARY_RULE = 'boundaries/dependencies';
const IMPORT_RULE = 'no-restricted-imports';

const VIOLATIONS = [
  ['libs/feature/board', "import '../../groups/package.json';", BOUNDARY_RULE],
  [
    'libs/feature/board',
    "import '@fivebar/shared-data-access';",
    BOUNDARY_RULE,
  ],
  ['libs/feature/board', "import '@fivebar/test/fakes';", BOUNDARY_RULE],
  ['libs/shared/ui', "import '@fivebar/shared-store';", BOUNDARY_RULE],
  ['libs/shared/data-access', "import '@fivebar/shared-store';", BOUNDARY_RULE],
  ['libs/shared/domain', "import '@fivebar/shared-services';", BOUNDARY_RULE],
  [
    'libs/shared/theme',
    "import { rankCounters } from '@fivebar/shared-domain';",
    BOUNDARY_RULE,
  ],
  ['apps/fivebar', "import '../../../dev/scenarios';", BOUNDARY_RULE],
  ['apps/fivebar', "import 'sql.js';", IMPORT_RULE],
  ['apps/fivebar', "import 'react-native-share';", IMPORT_RULE],
  ['libs/feature/board', "import 'react-native-haptic-feedback';", IMPORT_RULE],
  [
    'libs/feature/board',
    "import '@fivebar/shared-store/src/state';",
    IMPORT_RULE,
  ],
  ['libs/shared/domain', "import 'react';", IMPORT_RULE],
];

const ALLOWED_IMPORTS = [
  ['libs/feature/board', "import '@fivebar/shared-store';"],
  ['libs/shared/store', "import '@fivebar/shared-data-access';"],
  [
    'libs/shared/theme',
    "import type { Counter } from '@fivebar/shared-domain';",
  ],
];

let ruleIdsByCase;

// ESLint imports its configuration as an ES module, which Jest's runtime cannot do.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [path.join(__dirname, 'lintSamples.mjs')],
    {
      input: JSON.stringify([...VIOLATIONS, ...ALLOWED_IMPORTS]),
    },
  );
  ruleIdsByCase = JSON.parse(output.toString());
});

test.each(VIOLATIONS)('%s may not %s', (directory, code, ruleId) => {
  expect(ruleIdsByCase[directory][code]).toEqual([ruleId]);
});

test.each(ALLOWED_IMPORTS)('%s may %s', (directory, code) => {
  expect(ruleIdsByCase[directory][code]).toEqual([]);
});
