import type { TransportErrorCode } from '../../src/services/platform';
import { createErrorResponse, type FakeResponse } from './http';

/** A deviation from normal request handling. Its fields can be combined. */
export interface Fault {
  /** Tested against "METHOD path". Without it, the fault applies to every request. */
  pattern?: RegExp;
  /** The delay before the server executes the request. */
  requestDelayMs?: number;
  /** The delay between the execution and the arrival of the response. */
  responseDelayMs?: number;
  /** Fails the request before the server executes it. */
  errorCode?: TransportErrorCode;
  /** Executes the request and then drops the connection. */
  losesResponse?: boolean;
  /** Answers with this instead of executing the request. */
  response?: FakeResponse;
  /** Executes the request as this server version would. */
  version?: string;
}

export const FAULTS = {
  delay: { responseDelayMs: 4000 },
  timeout: { errorCode: 'TIMEOUT' },
  unreachable: { errorCode: 'NETWORK' },
  lostResponse: { pattern: /^(?!GET)/, losesResponse: true },
  refusal: {
    pattern: /^(?!GET)/,
    response: createErrorResponse(400, 'InvalidArgument', 'The request is not valid'),
  },
  serverError: { response: createErrorResponse(500, 'InternalServer', '') },
  metricsError: {
    pattern: /^GET .*metrics/,
    response: createErrorResponse(500, 'InternalServer', ''),
  },
  changedCertificate: { errorCode: 'PIN_MISMATCH' },
  oldVersion: { version: '1.7.2' },
} satisfies Record<string, Fault>;
