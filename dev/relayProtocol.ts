import type { HttpResponse, TransportErrorCode } from '../src/services/platform';

/** Takes the parameters of a `PinnedRequest` as a JSON array. */
export const RELAY_PATH = '/relay';

export type RelayResult = { response: HttpResponse } | { errorCode: TransportErrorCode };
