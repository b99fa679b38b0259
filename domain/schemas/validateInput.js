import { ValidationError } from 'yup';

function pickSchemaFields(schema, input) {
  const entries = Object.keys(schema.fields)
    .map(fieldName => [fieldName, input?.[fieldName]])
    .filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries);
}

// An error at photoKeys[2] is reported for photoKeys.
function collectFieldErrors(validationError) {
  const fieldErrors = {};
  for (const { path, errors } of validationError.inner) {
    fieldErrors[path.split('[')[0]] ??= errors[0];
  }
  return fieldErrors;
}

// Returns { values } with the schema's fields normalized, or { fieldErrors }
// with one { code, min?, max? } for each invalid field.
export function validateInput(schema, input) {
  try {
    const values = schema.validateSync(pickSchemaFields(schema, input), {
      abortEarly: false,
      disableStackTrace: true,
    });
    return { values };
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return { fieldErrors: collectFieldErrors(error) };
  }
}
