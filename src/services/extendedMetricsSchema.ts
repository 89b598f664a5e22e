import * as v from 'valibot';
import { BITS_PER_BYTE } from '../domain/bandwidthSeries';
import type { BandwidthReading, ExtendedMetrics, KeyMetrics } from '../domain/metrics';
import { SECOND_MS } from '../domain/time';

/** Codes that the server reports when it cannot locate an address. */
const UNKNOWN_LOCATION_CODES = ['XA', 'XD', 'XL', 'ZZ'];

const dataJsonSchema = v.object({ bytes: v.number() });
const durationJsonSchema = v.object({ seconds: v.number() });
const timestampJsonSchema = v.nullish(v.number(), null);
const bandwidthJsonSchema = v.object({ data: dataJsonSchema, timestamp: timestampJsonSchema });

const keyMetricsJsonSchema = v.object({
  accessKeyId: v.nullable(v.number()),
  dataTransferred: dataJsonSchema,
  tunnelTime: durationJsonSchema,
  connection: v.object({
    lastTrafficSeen: timestampJsonSchema,
    peakDeviceCount: v.object({ data: v.number() }),
  }),
});

type BandwidthJson = v.InferOutput<typeof bandwidthJsonSchema>;
type KeyMetricsJson = v.InferOutput<typeof keyMetricsJsonSchema>;

function convertTimestamp(timestampSec: number | null): number | null {
  return timestampSec === null ? null : Math.round(timestampSec * SECOND_MS);
}

function convertBandwidth(json: BandwidthJson): BandwidthReading {
  return {
    bitsPerSecond: json.data.bytes * BITS_PER_BYTE,
    measuredAtMs: convertTimestamp(json.timestamp),
  };
}

function convertLocationCode(code: string): string | null {
  return /^[A-Z]{2}$/.test(code) && !UNKNOWN_LOCATION_CODES.includes(code) ? code : null;
}

/** The server applies `parseInt` to key ids, so a null or repeated id identifies no key. */
function convertKeyMetrics(entries: readonly KeyMetricsJson[]): KeyMetrics[] {
  const entryCountById = new Map<number | null, number>();
  for (const { accessKeyId } of entries) {
    entryCountById.set(accessKeyId, (entryCountById.get(accessKeyId) ?? 0) + 1);
  }
  return entries
    .filter(json => json.accessKeyId !== null && entryCountById.get(json.accessKeyId) === 1)
    .map(json => ({
      keyId: String(json.accessKeyId),
      bytes: json.dataTransferred.bytes,
      tunnelSeconds: json.tunnelTime.seconds,
      lastTrafficAtMs: convertTimestamp(json.connection.lastTrafficSeen),
      peakDeviceCount: json.connection.peakDeviceCount.data,
    }));
}

export const extendedMetricsResponseSchema = v.pipe(
  v.object({
    server: v.object({
      dataTransferred: dataJsonSchema,
      tunnelTime: durationJsonSchema,
      bandwidth: v.object({ current: bandwidthJsonSchema, peak: bandwidthJsonSchema }),
      locations: v.array(
        v.object({ location: v.nullish(v.string(), ''), dataTransferred: dataJsonSchema }),
      ),
    }),
    accessKeys: v.array(keyMetricsJsonSchema),
  }),
  v.transform(({ server, accessKeys }): ExtendedMetrics => ({
    bytesTransferred: server.dataTransferred.bytes,
    tunnelSeconds: server.tunnelTime.seconds,
    currentBandwidth: convertBandwidth(server.bandwidth.current),
    peakBandwidth: convertBandwidth(server.bandwidth.peak),
    locations: server.locations.map(json => ({
      countryCode: convertLocationCode(json.location),
      bytes: json.dataTransferred.bytes,
    })),
    keys: convertKeyMetrics(accessKeys),
  })),
);
