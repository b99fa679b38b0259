import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createWorkOrderSchema,
  updateOrganisationSchema,
  updateProviderSchema,
  validateInput,
} from '@domelda/domain';

const NORMALIZATION_CASES = [
  [
    updateProviderSchema,
    'email',
    ' Info@Müller.example ',
    'info@müller.example',
  ],
  [
    updateProviderSchema,
    'phone',
    '\u202a+49\u00a030 23125000\u202c',
    '+49 30 23125000',
  ],
  [updateProviderSchema, 'phone', '555\u20110142', '555\u20110142'],
  [updateProviderSchema, 'phone', ' ', null],
  [updateProviderSchema, 'trades', 'Dach, Fenster;Dach,', ['Dach', 'Fenster']],
  [updateProviderSchema, 'companyName', 'Nowak\n Sanitär', 'Nowak Sanitär'],
  [
    updateOrganisationSchema,
    'privacyUrl',
    'example.org/privacy',
    'https://example.org/privacy',
  ],
  [updateOrganisationSchema, 'longRunnerDays', ' 14 ', 14],
];

for (const [schema, fieldName, input, expectedValue] of NORMALIZATION_CASES) {
  test(`${fieldName} ${JSON.stringify(input)} is normalized`, () => {
    const { values } = validateInput(schema, { [fieldName]: input });

    assert.deepEqual(values, { [fieldName]: expectedValue });
  });
}

const REJECTION_CASES = [
  [
    updateProviderSchema,
    'email',
    'a@example.org, b@example.org',
    'invalid_email',
  ],
  [updateProviderSchema, 'phone', 'ask the caretaker', 'invalid_phone'],
  [updateProviderSchema, 'companyName', { toString: 1 }, 'invalid'],
  [
    updateOrganisationSchema,
    'privacyUrl',
    'javascript:alert(1)',
    'invalid_url',
  ],
  [updateOrganisationSchema, 'longRunnerDays', 0, 'out_of_range'],
  [createWorkOrderSchema, 'dueDate', '2027-02-30', 'invalid'],
];

for (const [schema, fieldName, input, expectedCode] of REJECTION_CASES) {
  test(`${fieldName} ${JSON.stringify(input)} is rejected as ${expectedCode}`, () => {
    const { fieldErrors } = validateInput(schema, { [fieldName]: input });

    assert.equal(fieldErrors[fieldName].code, expectedCode);
  });
}

test('fields outside the schema are dropped', () => {
  const { values } = validateInput(updateOrganisationSchema, {
    name: 'Weber',
    id: 'other',
    constructor: 1,
  });

  assert.deepEqual(values, { name: 'Weber' });
});
