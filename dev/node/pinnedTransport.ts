import { once } from 'node:events';
import { request as sendHttpRequest, type IncomingMessage } from 'node:http';
import { connect } from 'node:tls';
import type { PinnedRequest } from '../../src/services/platform.ts';
import { TransportError } from '../transportError.ts';

const MAX_RESPONSE_BYTES = 16 * 1024 * 1024;
const HTTPS_PORT = 443;

function isLoopbackHost(hostname: string): boolean {
  return /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/.test(hostname);
}

async function readBody(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response as AsyncIterable<Buffer>) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new TransportError('RESPONSE_TOO_LARGE');
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** The pinned transport for Node. It connects to loopback only: forward a remote port to use it. */
export const sendPinnedRequest: PinnedRequest = async (url, method, body, sha256, timeoutMs) => {
  const { protocol, host, hostname, port, pathname, search } = new URL(url);
  if (protocol !== 'https:' || !isLoopbackHost(hostname)) {
    console.warn(
      `Refused ${protocol}//${host}: only https on loopback is allowed. Forward the port with ssh -L.`,
    );
    throw new TransportError('NETWORK');
  }

  // The pin replaces both chain validation and host name verification.
  const socket = connect({
    host: hostname.replace(/[[\]]/g, ''),
    port: Number(port || HTTPS_PORT),
    rejectUnauthorized: false,
  });
  const deadline = AbortSignal.timeout(timeoutMs);
  try {
    await once(socket, 'secureConnect', { signal: deadline });
    if (socket.getPeerCertificate().fingerprint256.replaceAll(':', '') !== sha256) {
      throw new TransportError('PIN_MISMATCH');
    }
    const request = sendHttpRequest({
      createConnection: () => socket,
      method,
      path: pathname + search,
      headers: { host, ...(body !== null && { 'content-type': 'application/json' }) },
      signal: deadline,
    });
    const response = await new Promise<IncomingMessage>((resolve, reject) => {
      request
        .on('response', resolve)
        .on('error', reject)
        .end(body ?? undefined);
    });
    return { status: response.statusCode ?? 0, body: await readBody(response) };
  } catch (error) {
    throw error instanceof TransportError
      ? error
      : new TransportError(deadline.aborted ? 'TIMEOUT' : 'NETWORK');
  } finally {
    socket.destroy();
  }
};
