import { MONDAY, THURSDAY, TUESDAY, WEDNESDAY } from '../../../test/factories';
import { type CalendarDate, listDates } from '../calendar';
import { buildLedger, sumDailyAmounts, sumLoggedAmounts } from '../ledger';
import { buildLoggedProject } from './examples';

function buildEntries(amountsByDate: Record<CalendarDate, number>) {
  return buildLoggedProject({}, amountsByDate).entries;
}

/** The daily amounts of Monday, Tuesday and Wednesday, as seen on Wednesday. */
function listDailyAmounts(amountsByDate: Record<CalendarDate, number>): number[] {
  const ledger = buildLedger(buildEntries(amountsByDate), WEDNESDAY);
  return listDates(MONDAY, WEDNESDAY).map((date) => sumDailyAmounts(ledger, date, date));
}

describe('daily amounts', () => {
  it('take a correction from the most recent work', () => {
    expect(listDailyAmounts({ [MONDAY]: 10, [TUESDAY]: 10, [WEDNESDAY]: -4 })).toEqual([10, 6, 0]);
  });

  it('take a large correction from several days', () => {
    expect(listDailyAmounts({ [MONDAY]: 10, [TUESDAY]: 10, [WEDNESDAY]: -14 })).toEqual([6, 0, 0]);
  });

  it('never take a correction from later work', () => {
    expect(listDailyAmounts({ [MONDAY]: 5, [TUESDAY]: -8, [WEDNESDAY]: 7 })).toEqual([0, 0, 7]);
  });

  it("count an entry dated after today as today's", () => {
    expect(listDailyAmounts({ [WEDNESDAY]: 2, [THURSDAY]: 3 })).toEqual([0, 0, 5]);
  });
});

describe('netAmount', () => {
  it('includes a correction that exceeds the logged work', () => {
    expect(buildLedger(buildEntries({ [MONDAY]: 5, [TUESDAY]: -8 }), TUESDAY).netAmount).toBe(-3);
  });
});

describe('sumLoggedAmounts', () => {
  const entries = buildEntries({ [MONDAY]: 40, [TUESDAY]: -30, [THURSDAY]: 3 });

  it('keeps a correction on its own date', () => {
    expect(sumLoggedAmounts(entries, TUESDAY, WEDNESDAY)).toBe(-30);
  });

  it('moves an entry dated after today to today', () => {
    const amounts = [WEDNESDAY, THURSDAY].map((date) => sumLoggedAmounts(entries, date, WEDNESDAY));

    expect(amounts).toEqual([3, 0]);
  });
});
