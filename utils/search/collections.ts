/** Appends `value` to the list at `key`, unless it is already that list's last item. */
export function appendValue<Key, Value>(lists: Map<Key, Value[]>, key: Key, value: Value): void {
  const list = lists.get(key);
  if (!list) {
    lists.set(key, [value]);
  } else if (list[list.length - 1] !== value) {
    list.push(value);
  }
}

/** Returns the items of `sortedKeys` that start with `prefix`, by binary search. */
export function findKeysWithPrefix(sortedKeys: string[], prefix: string): string[] {
  return sortedKeys.slice(
    findLowerBound(sortedKeys, prefix),
    findLowerBound(sortedKeys, `${prefix}\uffff`),
  );
}

function findLowerBound(sortedKeys: string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (sortedKeys[middle]! < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
