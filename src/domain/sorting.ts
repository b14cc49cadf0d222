type Comparator<T> = (first: T, second: T) => number;

export function isSorted<T>(items: readonly T[], compare: Comparator<T>): boolean {
  return items.every((item, index) => compare(items[index - 1] ?? item, item) <= 0);
}

/** Returns `items` itself when it is in order: Hermes sorts a sorted array no faster than any other. */
export function toSorted<T>(items: readonly T[], compare: Comparator<T>): readonly T[] {
  return isSorted(items, compare) ? items : [...items].sort(compare);
}
