import type { KeySummary } from './keySummary';
import { foldText, getKeyText } from './keyText';

export const KEY_FILTERS = ['all', 'active', 'nearLimit', 'overLimit', 'paused'] as const;
export type KeyFilter = (typeof KEY_FILTERS)[number];

export function filterKeys(
  summaries: readonly KeySummary[],
  filter: KeyFilter,
): readonly KeySummary[] {
  if (filter === 'all') {
    return summaries;
  }
  return summaries.filter(summary =>
    filter === 'active' ? summary.isActive : summary.limitState === filter,
  );
}

/** Matches `query` against names and ids. An id can be typed as it is shown, as in "Key #14". */
export function searchKeys(summaries: readonly KeySummary[], query: string): readonly KeySummary[] {
  const nameQuery = foldText(query);
  if (nameQuery === '') {
    return summaries;
  }
  const idQuery = nameQuery.replace(/^[^#№]*[#№] ?(?=.)/, '');
  return summaries.filter(({ accessKey }) => {
    const { foldedName, foldedId } = getKeyText(accessKey);
    return foldedName.includes(nameQuery) || foldedId.includes(idQuery);
  });
}
