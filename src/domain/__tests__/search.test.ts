import { findFirstIndex, findFirstInteger } from '../search';

describe('findFirstInteger', () => {
  it.each([-5, 0, 3, 10])('finds the threshold %i', (threshold) => {
    expect(findFirstInteger(-5, 10, (value) => value >= threshold)).toBe(threshold);
  });

  it('returns high + 1 when no value matches', () => {
    expect(findFirstInteger(1, 10, () => false)).toBe(11);
  });
});

describe('findFirstIndex', () => {
  it('finds the first of several equal items', () => {
    expect(findFirstIndex([1, 2, 2, 2, 3], (item) => item >= 2)).toBe(1);
  });

  it('returns 0 for an empty array', () => {
    expect(findFirstIndex([], () => true)).toBe(0);
  });
});
