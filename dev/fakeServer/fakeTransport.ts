import type { PinnedRequest } from '../../src/services/platform';
import { TransportError } from '../transportError';
import type { FakeServer } from './FakeServer';

/** Routes requests to `servers` by origin, in memory. No address is ever dialed. */
export function createFakeTransport(servers: readonly FakeServer[]): PinnedRequest {
  return async (url, method, body, sha256, timeoutMs) => {
    const { origin, pathname, search } = new URL(url);
    const server = servers.find(({ state }) => new URL(state.apiUrl).origin === origin);
    if (server === undefined) {
      throw new TransportError('NETWORK');
    }
    if (server.state.certSha256 !== sha256) {
      throw new TransportError('PIN_MISMATCH');
    }
    return server.handleRequest({ method, path: pathname + search, body, timeoutMs });
  };
}
