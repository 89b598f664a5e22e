import type { KeySummary } from './keySummary';
import { getKeyText } from './keyText';
import type { KeySortOrder } from './settings';

type Comparator = (first: KeySummary, second: KeySummary) => number;

/** Unnamed keys come last. */
function compareNames(first: KeySummary, second: KeySummary): number {
  const firstName = getKeyText(first.accessKey).sortableName;
  const secondName = getKeyText(second.accessKey).sortableName;
  if (firstName === secondName) {
    return 0;
  }
  if (firstName === '' || secondName === '') {
    return firstName === '' ? 1 : -1;
  }
  return firstName < secondName ? -1 : 1;
}

function getActivityRank(summary: KeySummary): number {
  return summary.isActive ? Number.MAX_SAFE_INTEGER : (summary.idleSinceMs ?? 0);
}

const COMPARATORS: Record<Exclude<KeySortOrder, 'newest'>, Comparator> = {
  name: compareNames,
  usage: (first, second) => (second.usedBytes ?? -1) - (first.usedBytes ?? -1),
  lastActivity: (first, second) => getActivityRank(second) - getActivityRank(first),
};

/** Sorts `summaries`, which are in the server's order of creation. Ties put the newer key first. */
export function sortKeys(summaries: readonly KeySummary[], order: KeySortOrder): KeySummary[] {
  const newestFirst = [...summaries].reverse();
  return order === 'newest' ? newestFirst : newestFirst.sort(COMPARATORS[order]);
}
