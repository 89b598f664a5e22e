import { createKeySummary } from '../../test/support/factories';
import { sortKeys } from './keySort';

const SUMMARIES = [
  createKeySummary({ name: 'phone 10' }, { usedBytes: 0, idleSinceMs: 2000 }),
  createKeySummary({ name: '' }, { usedBytes: 5, isActive: true }),
  createKeySummary({ name: 'Phone 9' }, { usedBytes: null }),
  createKeySummary({ name: 'Éclair' }, { usedBytes: 7, idleSinceMs: 1000 }),
];

it.each([
  ['newest', ['Éclair', 'Phone 9', '', 'phone 10']],
  ['name', ['Éclair', 'Phone 9', 'phone 10', '']],
  ['usage', ['Éclair', '', 'phone 10', 'Phone 9']],
  ['lastActivity', ['', 'phone 10', 'Éclair', 'Phone 9']],
])('sorts by %s', (order, expectedNames) => {
  expect(sortKeys(SUMMARIES, order).map(summary => summary.accessKey.name)).toEqual(expectedNames);
});
