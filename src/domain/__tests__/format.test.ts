import { MONDAY, TUESDAY, WEDNESDAY } from '../../../test/factories';
import {
  formatAmount,
  formatDate,
  formatDaysLeft,
  formatMonth,
  formatNumber,
  formatRelativeDate,
  formatSignedNumber,
  formatTime,
  formatWeekday,
} from '../format';

const { DateTimeFormat, NumberFormat } = Intl;

// The formatters use the device's locale, which here would be that of the machine running the tests.
beforeAll(() => {
  jest
    .spyOn(Intl, 'NumberFormat')
    .mockImplementation((_, options) => new NumberFormat('en-US', options));
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((_, options) => new DateTimeFormat('en-US', options));
});

afterAll(() => jest.restoreAllMocks());

describe('numbers', () => {
  it('are grouped and keep at most one decimal', () => {
    expect(formatNumber(1666.67)).toBe('1,666.7');
  });

  it.each([
    [5, '+5'],
    [-2000, '−2,000'],
  ])('show the sign of %i', (value, expectedText) => {
    expect(formatSignedNumber(value)).toBe(expectedText);
  });

  it('never inflect the unit', () => {
    expect(formatAmount(1, 'pages')).toBe('1 pages');
  });

  it.each([
    [16, '16 days left'],
    [1, '1 day left'],
    [0, 'Due today'],
    [-3, '3 days overdue'],
  ])('describe %i days left as "%s"', (daysLeft, expectedText) => {
    expect(formatDaysLeft(daysLeft)).toBe(expectedText);
  });
});

describe('dates', () => {
  it.each([
    ['short', 'Jan 13'],
    ['medium', 'Wed, Jan 13'],
    ['long', 'Wednesday, January 13'],
  ] as const)('have a %s style', (style, expectedText) => {
    expect(formatDate(WEDNESDAY, style, MONDAY)).toBe(expectedText);
  });

  it("include a year other than today's", () => {
    expect(formatDate('2028-01-01', 'short', MONDAY)).toBe('Jan 1, 2028');
  });

  it.each([
    ['2027-01-09', 'Jan 9'],
    ['2027-01-10', 'Yesterday'],
    [MONDAY, 'Today'],
    [TUESDAY, 'Tomorrow'],
    [WEDNESDAY, 'Jan 13'],
  ])('name %s "%s" on January 11', (date, expectedText) => {
    expect(formatRelativeDate(date, 'short', MONDAY)).toBe(expectedText);
  });

  it('name a month with its year', () => {
    expect(formatMonth('2027-01-01')).toBe('January 2027');
  });

  it('name weekday 0 Sunday', () => {
    expect(formatWeekday(0, 'long')).toBe('Sunday');
  });
});

describe('times', () => {
  const evening = new Date(2027, 0, 11, 19, 5);

  it('follow a 24-hour clock', () => {
    expect(formatTime(evening, true)).toBe('19:05');
  });

  it('follow a 12-hour clock', () => {
    expect(formatTime(evening, false)).toMatch(/^7:05\sPM$/);
  });
});
