export { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time';

export const GB = 1e9;
