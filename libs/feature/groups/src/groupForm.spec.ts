import { DEFAULT_GROUP_DRAFT } from '@fivebar/shared-domain';
import { createFormValues, validateGroupForm } from './groupForm';

function validateFields(fields) {
  const values = createFormValues({ ...DEFAULT_GROUP_DRAFT, name: 'Rummy' });
  return validateGroupForm({ ...values, ...fields });
}

describe('validateGroupForm', () => {
  test.each([
    ['name', '  Rummy\nnight ', 'Rummy night'],
    ['name', '👨‍👩‍👧‍👦'.repeat(40), '👨‍👩‍👧‍👦'.repeat(40)],
    ['initialScore', '', 0],
    ['initialScore', '-20', -20],
    ['targetScore', ' ', null],
    ['targetScore', '−100', -100],
  ])('accepts %s %j', (field, text, expectedValue) => {
    expect(validateFields({ [field]: text }).draft[field]).toBe(expectedValue);
  });

  test.each([
    ['name', '   ', /Enter a name/],
    ['name', 'a'.repeat(41), /40 characters or fewer/],
    ['initialScore', '1.5', /whole number/],
    ['initialScore', '1000000', /whole number/],
    ['targetScore', '-', /whole number/],
    ['targetScore', '-0', /above or below the starting score/],
  ])('refuses %s %j', (field, text, expectedError) => {
    expect(validateFields({ [field]: text })).toEqual({
      draft: null,
      errors: { [field]: expect.stringMatching(expectedError) },
    });
  });

  test('keeps a stored target of 0', () => {
    const draft = {
      ...DEFAULT_GROUP_DRAFT,
      name: 'Magic',
      initialScore: 20,
      targetScore: 0,
    };

    expect(validateGroupForm(createFormValues(draft)).draft).toEqual(draft);
  });
});
