import { createAccessKey } from '../../test/support/factories';
import { getUsageBreakdown, resolveUsage } from './usage';

const accessKey = createAccessKey({ id: '1' });
const SAMPLE = { sampledAtMs: 0, bytesByKeyId: new Map([['deleted', 30]]) };

it('gives 0 bytes to a key that is absent from the sample', () => {
  expect(resolveUsage(SAMPLE, [accessKey]).usedBytesByKeyId.get('1')).toBe(0);
});

it('gives the traffic of deleted keys a share of its own', () => {
  expect(getUsageBreakdown([accessKey], resolveUsage(SAMPLE, [accessKey]))).toEqual([
    { accessKey: null, bytes: 30 },
    { accessKey, bytes: 0 },
  ]);
});
