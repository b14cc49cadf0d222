import * as fc from 'fast-check';

import { assertProperty, newProjectArbitrary, scenarioArbitrary } from '../../../test/arbitraries';
import { buildEntry } from '../../../test/factories';
import { addDays, listDates } from '../calendar';
import { computePlan, type Plan } from '../plan';
import type { ProgressEntry, Project } from '../schemas';
import { computeReferencePlan } from './referencePlan';

/** Meets each target in two entries, and returns the plan before, between and after them. */
function simulateMeetingTargets(project: Project, lastDate: string): Plan[] {
  const entries: ProgressEntry[] = [];
  const plans: Plan[] = [];
  for (const date of listDates(addDays(project.startDate, -2), lastDate)) {
    const morningPlan = computePlan(project, entries, date);
    plans.push(morningPlan);
    const firstAmount = Math.floor(morningPlan.todayTarget / 3);
    for (const amount of [firstAmount, morningPlan.todayTarget - firstAmount]) {
      if (amount > 0) entries.push(buildEntry(project.id, { date, amount }));
      plans.push(computePlan(project, entries, date));
    }
  }
  return plans;
}

describe('a user who meets every target', () => {
  it('finishes by the effective deadline', () => {
    assertProperty(
      newProjectArbitrary,
      (project) => {
        const { effectiveDeadline } = computePlan(project, [], project.startDate);

        expect(simulateMeetingTargets(project, effectiveDeadline).at(-1)?.remaining).toBe(0);
      },
      200,
    );
  });

  it('is never flagged, at any moment of any day', () => {
    assertProperty(
      newProjectArbitrary,
      (project) => {
        const risks = simulateMeetingTargets(project, addDays(project.deadline, 1)).map(
          ({ risk }) => risk,
        );

        expect(risks.filter((risk) => risk !== 'onTrack' && risk !== 'done')).toEqual([]);
      },
      200,
    );
  });
});

describe('the plan of any project', () => {
  it('equals the day-stepping reference', () => {
    assertProperty(scenarioArbitrary, ({ tracked, today }) => {
      expect(computePlan(tracked.project, tracked.entries, today)).toMatchObject(
        computeReferencePlan(tracked, today),
      );
    });
  });

  it('has no negative, NaN or infinite value apart from the signed daysLeft', () => {
    assertProperty(scenarioArbitrary, ({ tracked, today }) => {
      const plan = computePlan(tracked.project, tracked.entries, today);
      const values = Object.values({ ...plan, daysLeft: Math.abs(plan.daysLeft) });
      const numbers = values.filter((value) => typeof value === 'number');

      expect(numbers.filter((value) => !Number.isFinite(value) || value < 0)).toEqual([]);
    });
  });

  it('is the same for entries in any order', () => {
    const shuffledArbitrary = scenarioArbitrary.chain((scenario) => {
      const entries = [...scenario.tracked.entries];
      const shuffledEntries = fc.shuffledSubarray(entries, { minLength: entries.length });
      return fc.tuple(fc.constant(scenario), shuffledEntries);
    });
    assertProperty(shuffledArbitrary, ([{ tracked, today }, shuffledEntries]) => {
      expect(computePlan(tracked.project, shuffledEntries, today)).toEqual(
        computePlan(tracked.project, tracked.entries, today),
      );
    });
  });
});
