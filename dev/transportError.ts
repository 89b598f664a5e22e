import type { TransportErrorCode } from '../src/services/platform';

/** The rejection of a development transport. Like the native module's, it carries a code only. */
export class TransportError extends Error {
  readonly code: TransportErrorCode;

  constructor(code: TransportErrorCode) {
    super(code);
    this.code = code;
  }
}
