/** The first item for each key, in the order given. */
export const uniqueBy = <Item>(items: Item[], keyOf: (item: Item) => unknown): Item[] => {
  const seen = new Set<unknown>();
  return items.filter(item => seen.size < seen.add(keyOf(item)).size);
};

export const appendAt = <Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void => {
  const group = groups.get(key);
  if (group) {
    group.push(item);
  } else {
    groups.set(key, [item]);
  }
};

export const groupBy = <Key, Item>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  items.forEach(item => appendAt(groups, keyOf(item), item));
  return groups;
};

/** Counts each key it is shown, and answers how often that key has come up so far, this time included. */
export const createTally = (): ((key: string) => number) => {
  const counts = new Map<string, number>();
  return key => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return count;
  };
};
