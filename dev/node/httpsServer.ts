import { randomBytes, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { createServer } from 'node:https';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import type { FakeServer } from '../fakeServer/FakeServer';

/** Longer than any timeout of the app, so that a simulated timeout is the client's own. */
const SIMULATED_TIMEOUT_MS = 90_000;

async function answerRequest(
  fakeServer: FakeServer,
  request: IncomingMessage,
  response: ServerResponse,
) {
  const requestBody = await readText(request);
  const isJson = request.headers['content-type']?.startsWith('application/json');
  const { status, body } = await fakeServer.handleRequest({
    method: request.method ?? 'GET',
    path: request.url ?? '/',
    body: isJson ? requestBody : null,
    timeoutMs: SIMULATED_TIMEOUT_MS,
  });
  response.writeHead(status, { 'content-type': 'application/json' }).end(body);
}

/**
 * Serves `fakeServer` on loopback with a new self-signed certificate, and writes the resulting
 * configuration to its state. Returns a function that stops it.
 */
export async function startHttpsServer(fakeServer: FakeServer, port = 0): Promise<() => void> {
  const { cert, private: key } = await generateCertificate(
    [{ name: 'commonName', value: 'Kalit fake server' }],
    {
      algorithm: 'sha256',
    },
  );
  const server = createServer({ cert, key }, (request, response) => {
    // A simulated transport fault drops the connection.
    answerRequest(fakeServer, request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const address = server.address() as AddressInfo;
  fakeServer.state.apiUrl = `https://127.0.0.1:${address.port}/${randomBytes(16).toString('base64url')}`;
  fakeServer.state.certSha256 = new X509Certificate(cert).fingerprint256.replaceAll(':', '');
  return () => server.close().closeAllConnections();
}
