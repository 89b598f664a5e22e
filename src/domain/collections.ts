/** Returns the entries whose key satisfies `predicate`, or `map` itself when all of them do. */
export function filterMapKeys<Key, Value>(
  map: ReadonlyMap<Key, Value>,
  predicate: (key: Key) => boolean,
): ReadonlyMap<Key, Value> {
  const entries = Array.from(map).filter(([key]) => predicate(key));
  return entries.length === map.size ? map : new Map(entries);
}

export function sumValues(values: Iterable<number>): number {
  return Array.from(values).reduce((sum, value) => sum + value, 0);
}
