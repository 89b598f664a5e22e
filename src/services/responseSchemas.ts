/** Each schema validates a wire format and converts it to a domain type. */
import * as v from 'valibot';
import type { AccessKey } from '../domain/accessKey';
import type { ServerInfo } from '../domain/server';

const limitJsonSchema = v.nullish(v.object({ bytes: v.number() }));

export const emptyResponseSchema = v.pipe(
  v.unknown(),
  v.transform((): void => undefined),
);

export const serverInfoResponseSchema = v.pipe(
  v.object({
    name: v.nullish(v.string(), ''),
    serverId: v.string(),
    version: v.nullish(v.string(), null),
    createdTimestampMs: v.nullish(v.number(), null),
    portForNewAccessKeys: v.nullish(v.number(), null),
    accessKeyDataLimit: limitJsonSchema,
    metricsEnabled: v.nullish(v.boolean(), false),
  }),
  v.transform((json): ServerInfo => ({
    name: json.name.trim(),
    remoteServerId: json.serverId,
    version: json.version,
    createdAtMs: json.createdTimestampMs,
    portForNewKeys: json.portForNewAccessKeys,
    defaultLimitBytes: json.accessKeyDataLimit?.bytes ?? null,
    metricsEnabled: json.metricsEnabled,
  })),
);

export const accessKeyResponseSchema = v.pipe(
  v.object({
    id: v.string(),
    name: v.nullish(v.string(), ''),
    accessUrl: v.string(),
    port: v.number(),
    method: v.string(),
    dataLimit: limitJsonSchema,
  }),
  v.transform((json): AccessKey => ({
    id: json.id,
    name: json.name.trim(),
    accessUrl: json.accessUrl,
    port: json.port,
    method: json.method,
    limitBytes: json.dataLimit?.bytes ?? null,
  })),
);

export const keyListResponseSchema = v.pipe(
  v.object({ accessKeys: v.array(accessKeyResponseSchema) }),
  v.transform(json => json.accessKeys),
);

export const usageResponseSchema = v.pipe(
  // `v.record` is not used because it drops valid key ids, such as "constructor".
  v.object({
    bytesTransferredByUserId: v.custom<object>(json => typeof json === 'object' && json !== null),
  }),
  v.transform(json => new Map(Object.entries(json.bytesTransferredByUserId))),
  v.map(v.string(), v.number()),
);
