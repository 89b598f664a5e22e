import { createAccessKey } from '../../test/support/factories';
import {
  detectRecentTraffic,
  detectUsageGrowth,
  getRecentWindowSec,
  selectActivityRule,
} from './trafficDetection';

function createSamples(megabyteCounts, intervalMs = 15_000) {
  return megabyteCounts.map((megabytes, index) => ({
    sampledAtMs: index * intervalMs,
    bytesByKeyId: new Map([['0', megabytes * 1e6]]),
  }));
}

describe('the choice of rule', () => {
  it('is recent traffic with extended metrics and integer ids', () => {
    expect(selectActivityRule(true, [createAccessKey({ id: '12' })])).toBe('recentTraffic');
  });

  it.each(['phone', '12abc', '007'])('is usage growth with the id "%s"', id => {
    expect(selectActivityRule(true, [createAccessKey({ id })])).toBe('usageGrowth');
  });
});

describe('recent traffic', () => {
  it('counts tunnel time without bytes as traffic', () => {
    const keys = [
      { keyId: '0', bytes: 0, tunnelSeconds: 60 },
      { keyId: '1', bytes: 0, tunnelSeconds: 0 },
    ];

    expect([...detectRecentTraffic(keys).keys()]).toEqual(['0']);
  });

  it('repeats no window within the five minutes of the server cache', () => {
    const windows = Array.from({ length: 21 }, (_, index) => getRecentWindowSec(index * 15_000));

    expect(new Set(windows).size).toBe(21);
  });
});

describe('usage growth', () => {
  it('detects growth on two consecutive polls', () => {
    expect(detectUsageGrowth(createSamples([100, 100, 100, 100, 105, 105]))).toEqual(
      new Map([['0', 5e6]]),
    );
  });

  it('ignores growth on one poll', () => {
    expect(detectUsageGrowth(createSamples([100, 100, 100, 100, 100, 105])).size).toBe(0);
  });

  it('ignores a sawtooth', () => {
    expect(detectUsageGrowth(createSamples([100, 110, 120, 130, 101, 111])).size).toBe(0);
  });

  it('is inconclusive with five samples', () => {
    expect(detectUsageGrowth(createSamples([1, 2, 3, 4, 5]))).toBeNull();
  });

  it('is inconclusive when the samples do not span one scrape period', () => {
    expect(detectUsageGrowth(createSamples([1, 2, 3, 4, 5, 6], 18_000))).toBeNull();
  });
});
