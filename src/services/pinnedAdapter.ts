import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { HttpResponse, PinnedRequest, TransportErrorCode } from './platform';

/** The native timeout does not always interrupt a DNS lookup, so JavaScript enforces it too. */
function enforceTimeout(response: Promise<HttpResponse>, timeoutMs: number): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const code: TransportErrorCode = 'TIMEOUT';
    const timer = setTimeout(
      () => reject(new AxiosError(`No response within timeoutMs=${timeoutMs}`, code)),
      timeoutMs,
    );
    response.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

/** Creates an axios adapter that sends every request through the certificate-pinning transport. */
export function createPinnedAdapter(request: PinnedRequest, certSha256: string): AxiosAdapter {
  return async config => {
    const { method = 'get', timeout: timeoutMs = 0, validateStatus } = config;
    const requestBody = typeof config.data === 'string' ? config.data : null;
    const { status, body } = await enforceTimeout(
      request(axios.getUri(config), method.toUpperCase(), requestBody, certSha256, timeoutMs),
      timeoutMs,
    );
    const response = { status, statusText: '', headers: {}, data: body, config };
    if (validateStatus && !validateStatus(status)) {
      const message = `Request failed with status=${status}`;
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  };
}
