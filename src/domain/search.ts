/**
 * Binary search for the smallest integer in `low..high` that satisfies `predicate`, which must be
 * false up to some value and true from there on. Returns `high + 1` when none does.
 */
export function findFirstInteger(
  low: number,
  high: number,
  predicate: (value: number) => boolean,
): number {
  let start = low;
  let end = high + 1;
  while (start < end) {
    const middle = Math.floor((start + end) / 2);
    if (predicate(middle)) end = middle;
    else start = middle + 1;
  }
  return start;
}

/** Binary search for the first item that satisfies a monotonic `predicate`, or `items.length`. */
export function findFirstIndex<T>(items: readonly T[], predicate: (item: T) => boolean): number {
  return findFirstInteger(0, items.length - 1, (index) => predicate(items[index] as T));
}
