import { groupConsecutiveDates } from '../dateRanges';

it('joins consecutive dates, given in any order, across the end of a month', () => {
  expect(groupConsecutiveDates(['2027-02-01', '2027-02-03', '2027-01-31'])).toEqual([
    { first: '2027-01-31', last: '2027-02-01' },
    { first: '2027-02-03', last: '2027-02-03' },
  ]);
});

it('has no range for no dates', () => {
  expect(groupConsecutiveDates([])).toEqual([]);
});
