import { createFailure, createSuccess, type Result } from './result';

export const MAX_NAME_LENGTH = 100;

export type NameError = 'empty' | 'tooLong';

function normalizeName(input: string): string {
  return input.replace(/[\r\n\t]+/g, ' ').trim();
}

/** Parses a key name or a local display name. Length is counted in code points. */
export function parseOptionalName(input: string): Result<string, NameError> {
  const name = normalizeName(input);
  return [...name].length > MAX_NAME_LENGTH ? createFailure('tooLong') : createSuccess(name);
}

/** The server requires a name for itself, and counts its length in UTF-16 code units. */
export function parseServerName(input: string): Result<string, NameError> {
  const name = normalizeName(input);
  if (name === '') {
    return createFailure('empty');
  }
  return name.length > MAX_NAME_LENGTH ? createFailure('tooLong') : createSuccess(name);
}
