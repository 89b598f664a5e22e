import { summarizeKey } from '../../src/domain/keySummary';

export function createAccessKey(fields = {}) {
  return {
    id: '0',
    name: '',
    accessUrl: 'ss://key',
    port: 1,
    method: 'cipher',
    limitBytes: null,
    ...fields,
  };
}

export function createKeySummary(keyFields, summaryFields = {}) {
  const sources = {
    defaultLimitBytes: null,
    usage: null,
    activity: null,
    lastActiveTimes: new Map(),
  };
  return { ...summarizeKey(createAccessKey(keyFields), sources), ...summaryFields };
}
