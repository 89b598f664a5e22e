import { createAccessKey } from '../../test/support/factories';
import { getLimitState, getUsedPercent } from './limits';

it.each([
  ['withinLimit', 100, null, 79],
  ['nearLimit', 100, null, 80],
  ['overLimit', 100, null, 100],
  ['overLimit', null, 100, 100],
  ['withinLimit', 1000, 100, 100],
  ['unlimited', null, null, 100],
  ['usageUnknown', 100, null, null],
  ['paused', 0, 100, 500],
  ['blockedByDefault', null, 0, 0],
])(
  'is %s with limitBytes=%s, defaultLimitBytes=%s and usedBytes=%s',
  (expectedState, limitBytes, defaultLimitBytes, usedBytes) => {
    expect(getLimitState(createAccessKey({ limitBytes }), defaultLimitBytes, usedBytes)).toBe(
      expectedState,
    );
  },
);

it.each([
  [368, 37],
  [799, 79],
  [999, 99],
  [1000, 100],
  [1500, 150],
])('shows %d of 1000 bytes as %d percent', (usedBytes, expectedPercent) => {
  expect(getUsedPercent(usedBytes, 1000)).toBe(expectedPercent);
});
