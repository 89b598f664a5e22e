import { isAxiosError, type AxiosResponse } from 'axios';
import * as v from 'valibot';
import { parseApiUrl } from '../domain/apiUrl';
import type { OperationError } from '../domain/result';
import type { TransportErrorCode } from './platform';

const MAX_SERVER_MESSAGE_LENGTH = 200;

const errorJsonSchema = v.object({ code: v.optional(v.string()), message: v.optional(v.string()) });

const TRANSPORT_ERRORS: ReadonlyMap<string, OperationError> = new Map<
  TransportErrorCode,
  OperationError
>([
  ['PIN_MISMATCH', { kind: 'pinMismatch' }],
  ['TIMEOUT', { kind: 'timeout' }],
  ['RESPONSE_TOO_LARGE', { kind: 'responseTooLarge' }],
]);

/** The server repeats the request path in some messages, and that path is the credential. */
function getDisplayableMessage(message: string, apiUrl: string): string | null {
  const secretSegments = parseApiUrl(apiUrl)?.secretPath.split('/').slice(1) ?? [];
  if (message.trim() === '' || secretSegments.some(segment => message.includes(segment))) {
    return null;
  }
  return message.slice(0, MAX_SERVER_MESSAGE_LENGTH);
}

function convertErrorResponse(response: AxiosResponse<unknown>, apiUrl: string): OperationError {
  const { status, data } = response;
  const { code, message = '' } = v.is(errorJsonSchema, data) ? data : {};
  if (status === 404) {
    return code === 'NotFound' ? { kind: 'keyNotFound' } : { kind: 'unsupported' };
  }
  if (status >= 500) {
    return { kind: 'serverError', status };
  }
  if (status >= 400) {
    return { kind: 'refused', serverMessage: getDisplayableMessage(message, apiUrl) };
  }
  return { kind: 'invalidResponse' };
}

/** Converts a rejection from axios, which holds the secret URL, to a value that does not. */
export function convertRequestError(error: unknown, apiUrl: string): OperationError {
  if (isAxiosError(error) && error.response !== undefined) {
    return convertErrorResponse(error.response, apiUrl);
  }
  const { code = '' } = v.is(errorJsonSchema, error) ? error : {};
  return TRANSPORT_ERRORS.get(code) ?? { kind: 'network' };
}
