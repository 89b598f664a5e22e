interface ApiUrlParts {
  /** Lowercase, with brackets around an IPv6 address. */
  host: string;
  /** `host`, followed by the port when the URL has one. */
  authority: string;
  /** The credential. It has a leading slash and no trailing one, or is empty. */
  secretPath: string;
}

const MAX_PORT = 65535;
const URL_PATTERN = /^https:\/\/(\[[0-9a-f:.]+\]|[\w.-]+)(?::([1-9]\d*))?(\/[\w.~%+=/-]*)?$/i;
/** The installer prints an IPv6 address without brackets, and always with a port. */
const UNBRACKETED_IPV6_PATTERN = /^https:\/\/((?:[0-9a-f]*:){2,}[0-9a-f.]*)(?=:\d+(?:\/|$))/i;

/** Splits an https URL, or returns null. React Native's `URL` returns wrong hosts for IPv6. */
export function parseApiUrl(apiUrl: string): ApiUrlParts | null {
  const bracketedUrl = apiUrl.replace(UNBRACKETED_IPV6_PATTERN, 'https://[$1]');
  const [, hostText, port, path = ''] = URL_PATTERN.exec(bracketedUrl) ?? [];
  if (hostText === undefined || Number(port) > MAX_PORT) {
    return null;
  }
  const host = hostText.toLowerCase();
  const pathSegments = path.split('/').filter(segment => segment !== '');
  return {
    host,
    authority: port === undefined ? host : `${host}:${port}`,
    secretPath: pathSegments.map(segment => `/${segment}`).join(''),
  };
}
