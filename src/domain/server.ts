import { parseApiUrl } from './apiUrl';

export interface ServerConfiguration {
  /** Its path is the credential that grants full control of the server. */
  apiUrl: string;
  /** SHA-256 of the leaf certificate in DER form, as 64 uppercase hexadecimal digits. */
  certSha256: string;
}

/** What the server reports about itself. */
export interface ServerInfo {
  name: string;
  remoteServerId: string;
  version: string | null;
  createdAtMs: number | null;
  portForNewKeys: number | null;
  defaultLimitBytes: number | null;
  metricsEnabled: boolean;
}

export interface Server {
  id: string;
  configuration: ServerConfiguration;
  /** A name on this device only. Empty when the server's own name is shown. */
  displayName: string;
  sortIndex: number;
  info: ServerInfo;
  /** The limit that each paused key had before the pause; null when it had none. */
  limitBytesBeforePause: ReadonlyMap<string, number | null>;
}

export const SERVER_STATUSES = ['ok', 'unreachable', 'pinFailed', 'unknown'] as const;
export type ServerStatus = (typeof SERVER_STATUSES)[number];

export function isFailedStatus(status: ServerStatus): boolean {
  return status === 'unreachable' || status === 'pinFailed';
}

export function getServerHost(server: Server): string {
  return parseApiUrl(server.configuration.apiUrl)?.host ?? '';
}

export function getServerName(server: Server): string {
  return server.displayName || server.info.name || getServerHost(server);
}
