import { FRIDAY, MONDAY } from '../../../test/factories';
import { createWidgetModel } from '../widgetModel';
import { buildSnapshot, EMPTY_SNAPSHOT } from './widgetCases';

describe('createWidgetModel', () => {
  it('measures the ring against today’s target and the bar against the total', () => {
    const model = createWidgetModel(buildSnapshot({}, [{ amount: 5 }]), MONDAY);

    expect(model).toMatchObject({ progress: 0.5, totalProgress: 0.1 });
  });

  it('gives screen readers the whole widget in sentences', () => {
    const model = createWidgetModel(buildSnapshot({}, [{ amount: 7 }]), MONDAY);

    expect(model.accessibilityLabel).toBe(
      'Essay. Monday, January 11. 3 of 10 pages to go today. 7 of 50 pages done. On track. Due Jan 15.',
    );
  });

  it('says so on a day off with no workday before the deadline', () => {
    const model = createWidgetModel(buildSnapshot({ offDates: [FRIDAY] }), FRIDAY);

    expect(model).toMatchObject({ headline: 'Day off', caption: 'No workdays left' });
  });

  it.each(['2027-01-10', '2027-01-25'])('shows no number on %s, outside the snapshot', (date) => {
    expect(createWidgetModel(buildSnapshot(), date)).toMatchObject({
      kind: 'message',
      message: 'Open Countback to update.',
    });
  });

  it('links to Home without a focus project', () => {
    expect(createWidgetModel(EMPTY_SNAPSHOT, MONDAY).url).toBe('countback://');
  });
});
