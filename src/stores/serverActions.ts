import { mapResult, type Result } from '../domain/result';
import type { AppStore } from './appStore';
import { updateServer } from './entries';
import { sendWrite } from './requests';

/** Renames the server itself, and clears the local display name that would hide the new name. */
export async function renameServer(
  store: AppStore,
  serverId: string,
  name: string,
): Promise<Result> {
  const result = await sendWrite(store, serverId, api => api.renameServer(name));
  return mapResult(result, () => {
    updateServer(store, serverId, ({ info }) => ({ displayName: '', info: { ...info, name } }));
  });
}

export async function setDefaultLimit(
  store: AppStore,
  serverId: string,
  defaultLimitBytes: number | null,
): Promise<Result> {
  const result = await sendWrite(store, serverId, api => api.setDefaultLimit(defaultLimitBytes));
  return mapResult(result, () => {
    updateServer(store, serverId, ({ info }) => ({ info: { ...info, defaultLimitBytes } }));
  });
}

export async function setMetricsEnabled(
  store: AppStore,
  serverId: string,
  metricsEnabled: boolean,
): Promise<Result> {
  const result = await sendWrite(store, serverId, api => api.setMetricsEnabled(metricsEnabled));
  return mapResult(result, () => {
    updateServer(store, serverId, ({ info }) => ({ info: { ...info, metricsEnabled } }));
  });
}
