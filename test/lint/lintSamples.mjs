// Reads [directory, code] pairs as JSON from stdin and prints the import rules that each violates.
import { ESLint } from 'eslint';
import { json } from 'node:stream/consumers';
import typescript from 'typescript-eslint';

const eslint = new ESLint({
  // The samples are not on disk, so they have no type information.
  overrideConfig: typescript.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) =>
    /^boundaries\/|^no-restricted-imports$/.test(ruleId),
});

const ruleIdsByCase = {};
for (const [directory, code] of await json(process.stdin)) {
  const [result] = await eslint.lintText(code, {
    filePath: `${directory}/src/sample.ts`,
  });
  ruleIdsByCase[directory] ??= {};
  ruleIdsByCase[directory][code] = result.messages.map(({ ruleId }) => ruleId);
}
console.log(JSON.stringify(ruleIdsByCase));
