// Small list helpers.

export const distinct = <Item>(items: Iterable<Item | undefined | null>) =>
  [...new Set(items)].filter((item): item is Item => Boolean(item));

export function addTo<Key, Item>(
  groups: Map<Key, Item[]>,
  key: Key,
  item: Item
): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}

export function groupBy<Key, Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

export function commonestFirst(values: Iterable<string | undefined>): string[] {
  const groups = [...groupBy(values, value => value).values()];
  return distinct(
    groups.sort((a, b) => b.length - a.length).map(([value]) => value)
  );
}

export function least<Item>(
  items: Iterable<Item>,
  measure: (item: Item) => number
): Item | undefined {
  let best: Item | undefined;
  let lowest = Infinity;
  for (const item of items) {
    const value = measure(item);
    if (value < lowest) [best, lowest] = [item, value];
  }
  return best;
}
