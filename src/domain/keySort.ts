import type { KeySummary } from './keySummary';
import { getKeyText } from './keyText';
import type { KeySortOrder } from './settings';

const AFTER_EVERY_NAME = '\uffff';

/** Keys are listed in ascending order of these values. */
const SORT_VALUE_GETTERS: Record<KeySortOrder, (summary: KeySummary) => string | number> = {
  newest: () => 0,
  name: ({ accessKey }) => getKeyText(accessKey).sortableName || AFTER_EVERY_NAME,
  usage: ({ usedBytes }) => (usedBytes === null ? Infinity : -usedBytes),
  lastActivity: ({ isActive, idleSinceMs }) => (isActive ? -Infinity : -(idleSinceMs ?? 0)),
};

function compareValues(first: string | number, second: string | number): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Sorts `summaries`, which are in the server's order of creation. Ties put the newer key first. */
export function sortKeys(summaries: readonly KeySummary[], order: KeySortOrder): KeySummary[] {
  const getSortValue = SORT_VALUE_GETTERS[order];
  return summaries
    .map(summary => ({ summary, value: getSortValue(summary) }))
    .reverse()
    .sort((first, second) => compareValues(first.value, second.value))
    .map(({ summary }) => summary);
}
