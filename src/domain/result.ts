/** Every way in which an operation on a server can fail. No variant carries a URL. */
export type OperationError =
  | { kind: 'offline' }
  | { kind: 'network' }
  | { kind: 'timeout' }
  | { kind: 'metricsTimeout' }
  | { kind: 'pinMismatch' }
  | { kind: 'wrongSecretPath' }
  | { kind: 'keyNotFound' }
  | { kind: 'unsupported' }
  | { kind: 'refused'; serverMessage: string | null }
  | { kind: 'serverError'; status: number }
  | { kind: 'invalidResponse' }
  | { kind: 'responseTooLarge' }
  | { kind: 'alreadyAdded' }
  | { kind: 'storageWriteFailed' }
  /** The response was outdated when it arrived, or its caller no longer needs it. */
  | { kind: 'cancelled' };

export type Result<Value = void, Failure = OperationError> =
  { ok: true; value: Value } | { ok: false; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}

export const CANCELLED = createFailure({ kind: 'cancelled' });

export function mapResult<Input, Output>(
  result: Result<Input>,
  convert: (value: Input) => Output,
): Result<Output> {
  return result.ok ? createSuccess(convert(result.value)) : result;
}

/** True when no response arrived, so the server may or may not have executed the request. */
export function isResponseMissing(error: OperationError): boolean {
  return error.kind === 'network' || error.kind === 'timeout';
}

/** True when further requests to the same server are expected to fail too. */
export function isConnectionError(error: OperationError): boolean {
  return (
    isResponseMissing(error) || error.kind === 'pinMismatch' || error.kind === 'wrongSecretPath'
  );
}
