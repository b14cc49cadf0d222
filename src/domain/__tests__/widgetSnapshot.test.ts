import * as v from 'valibot';

import {
  buildData,
  buildTrackedProject,
  FRIDAY,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/factories';
import { createWidgetSnapshot, widgetSnapshotSchema } from '../widgetSnapshot';

const MOMENT = { today: MONDAY, timestamp: `${MONDAY}T09:00:00.000Z` };

describe('createWidgetSnapshot', () => {
  it('describes the focus project today', () => {
    const focus = buildTrackedProject({ name: 'Thesis', isFocus: true }, [{ amount: 4 }]);

    expect(createWidgetSnapshot(buildData([buildTrackedProject(), focus]), MOMENT)).toMatchObject({
      projectId: focus.project.id,
      name: 'Thesis',
      remainingToday: 6,
      todayTarget: 10,
      risk: 'onTrack',
      deadline: FRIDAY,
      generatedAt: MOMENT.timestamp,
    });
  });

  it('precomputes later days as if nothing more is logged', () => {
    const data = buildData([buildTrackedProject({ isFocus: true }, [{ amount: 10 }])]);

    expect(createWidgetSnapshot(data, MOMENT).days.slice(0, 3)).toMatchObject([
      { date: MONDAY, remainingToday: 0, todayTarget: 10 },
      { date: TUESDAY, remainingToday: 10, todayTarget: 10 },
      { date: WEDNESDAY, remainingToday: 14, todayTarget: 14 },
    ]);
  });

  it('covers 14 days, past the deadline too', () => {
    const { days } = createWidgetSnapshot(
      buildData([buildTrackedProject({ isFocus: true })]),
      MOMENT,
    );

    expect(days).toHaveLength(14);
    expect(days[13]).toMatchObject({ date: '2027-01-24', dayState: 'overdue' });
  });

  it('contains nothing of any project when none has focus', () => {
    const snapshot = createWidgetSnapshot(buildData([buildTrackedProject()]), MOMENT);

    expect(snapshot).toMatchObject({ projectId: null, name: '', unit: '', days: [] });
  });

  it('passes its schema after a round trip through JSON', () => {
    const snapshot = createWidgetSnapshot(
      buildData([buildTrackedProject({ isFocus: true })]),
      MOMENT,
    );

    expect(v.parse(widgetSnapshotSchema, JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
  });
});
