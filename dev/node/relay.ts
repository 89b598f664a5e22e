import type { IncomingMessage, ServerResponse } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import type { Plugin } from 'vite';
import type { PinnedRequest } from '../../src/services/platform.ts';
import { RELAY_PATH, type RelayResult } from '../relayProtocol.ts';
import { TransportError } from '../transportError.ts';
import { sendPinnedRequest } from './pinnedTransport.ts';

async function forwardRequest(request: IncomingMessage): Promise<RelayResult> {
  try {
    const parameters = (await readJson(request)) as Parameters<PinnedRequest>;
    return { response: await sendPinnedRequest(...parameters) };
  } catch (error) {
    return { errorCode: error instanceof TransportError ? error.code : 'NETWORK' };
  }
}

async function handleRelayRequest(request: IncomingMessage, response: ServerResponse) {
  // Vite validates the Host header, so this admits the preview's own page only.
  if (request.headers.origin !== `http://${request.headers.host}`) {
    response.writeHead(403).end();
    return;
  }
  const result = await forwardRequest(request);
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(result));
}

export function createRelayPlugin(): Plugin {
  return {
    name: 'pinned-relay',
    configureServer(server) {
      server.middlewares.use(
        RELAY_PATH,
        (request, response) => void handleRelayRequest(request, response),
      );
    },
  };
}
