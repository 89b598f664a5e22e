import { parseApiUrl } from '../../src/domain/apiUrl';
import type { HttpResponse } from '../../src/services/platform';
import { TransportError } from '../transportError';
import type { Fault } from './faults';
import { createErrorResponse, type FakeResponse, type RouteContext } from './http';
import { KEY_ROUTES } from './keyRoutes';
import { createMetricsRoutes } from './metricsRoutes';
import { SERVER_ROUTES } from './serverRoutes';
import {
  createFakeServerState,
  type FakeKey,
  type FakeServerOptions,
  type FakeServerState,
} from './state';

interface FakeRequest {
  method: string;
  /** The path and query of the URL, including the secret path. */
  path: string;
  body: string | null;
  timeoutMs: number;
}

export async function waitForDuration(durationMs = 0): Promise<void> {
  if (durationMs > 0) {
    await new Promise(resolve => setTimeout(resolve, durationMs));
  }
}

/** An Outline server's management API in memory, for the preview, `dev:server` and the tests. */
export class FakeServer {
  readonly state: FakeServerState;
  /** "METHOD path" of every request that was addressed to this server, without the secret path. */
  requestLines: string[] = [];
  private faults: { fault: Fault; remainingCount: number }[] = [];
  private readonly routes = [...SERVER_ROUTES, ...KEY_ROUTES, ...createMetricsRoutes()];

  constructor(state: FakeServerState) {
    this.state = state;
  }

  /** Applies `fault` to every matching request until `clearFaults`. The earliest fault wins. */
  addFault(fault: Fault): void {
    this.faults.push({ fault, remainingCount: Infinity });
  }

  addFaultOnce(fault: Fault): void {
    this.faults.push({ fault, remainingCount: 1 });
  }

  clearFaults(): void {
    this.faults = [];
  }

  getKey(name: string): FakeKey {
    const key = this.state.keys.find(candidate => candidate.name === name);
    if (key === undefined) {
      throw new Error(`The fake server has no key with name=${name}`);
    }
    return key;
  }

  async handleRequest({ method, path, body, timeoutMs }: FakeRequest): Promise<HttpResponse> {
    const prefix = `${parseApiUrl(this.state.apiUrl)?.secretPath}/`;
    const requestLine = `${method} ${path.startsWith(prefix) ? path.slice(prefix.length) : path}`;
    this.requestLines.push(requestLine);
    const fault = this.takeFault(requestLine);

    await waitForDuration(fault.errorCode === 'TIMEOUT' ? timeoutMs : fault.requestDelayMs);
    if (fault.errorCode !== undefined) {
      throw new TransportError(fault.errorCode);
    }
    const { status, json } =
      fault.response ??
      this.executeRequest(requestLine, body, fault.version) ??
      createErrorResponse(404, 'ResourceNotFound', `${path} does not exist`);
    const response = { status, body: json === undefined ? '' : JSON.stringify(json) };

    await waitForDuration(fault.responseDelayMs);
    if (fault.losesResponse) {
      throw new TransportError('NETWORK');
    }
    return response;
  }

  private takeFault(requestLine: string): Fault {
    const entry = this.faults.find(
      ({ fault, remainingCount }) =>
        remainingCount > 0 && (fault.pattern?.test(requestLine) ?? true),
    );
    if (entry === undefined) {
      return {};
    }
    entry.remainingCount -= 1;
    return entry.fault;
  }

  private executeRequest(
    requestLine: string,
    bodyText: string | null,
    version = this.state.version,
  ): FakeResponse | null {
    for (const [pattern, handle] of this.routes) {
      const match = pattern.exec(requestLine);
      if (match !== null) {
        const body = JSON.parse(bodyText || '{}') as RouteContext['body'];
        return handle({
          state: this.state,
          version,
          body,
          parameter: decodeURIComponent(match[1] ?? ''),
        });
      }
    }
    return null;
  }
}

export function createFakeServer(options: FakeServerOptions = {}): FakeServer {
  return new FakeServer(createFakeServerState(options));
}
