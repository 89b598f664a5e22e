import type { PinnedRequest } from '../../src/services/platform';
import { RELAY_PATH, type RelayResult } from '../relayProtocol';
import { TransportError } from '../transportError';

/** A browser cannot pin a certificate, so the development server sends the request for it. */
export const sendRelayedRequest: PinnedRequest = async (...parameters) => {
  const relayResponse = await fetch(RELAY_PATH, {
    method: 'POST',
    body: JSON.stringify(parameters),
  });
  const result = (await relayResponse.json()) as RelayResult;
  if ('errorCode' in result) {
    throw new TransportError(result.errorCode);
  }
  return result.response;
};
