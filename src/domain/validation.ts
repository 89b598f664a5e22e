import { ValidationError, type Schema } from 'yup';
import { createFailure, createSuccess, type Result } from './result';

/**
 * Validates user input against a schema whose messages are members of `errorCodes`. When several
 * rules fail, the earliest member of `errorCodes` is returned.
 */
export function validateInput<Value, Code extends string>(
  schema: Schema<Value>,
  input: unknown,
  errorCodes: readonly [Code, ...Code[]],
): Result<Value, Code> {
  try {
    return createSuccess(schema.validateSync(input, { abortEarly: false }));
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return createFailure(errorCodes.find(code => error.errors.includes(code)) ?? errorCodes[0]);
  }
}
