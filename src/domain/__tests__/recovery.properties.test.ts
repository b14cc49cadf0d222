import { assertProperty, type Scenario, scenarioArbitrary } from '../../../test/arbitraries';
import { addDays, getEnterableRange } from '../calendar';
import { sumAmounts } from '../ledger';
import { computePlan, RISK_LEVELS } from '../plan';
import { getPlan } from '../projectPlans';
import { findChangeFailure } from '../projectRules';
import { applyRecoveryChange, listRecoveryOptions, type RecoveryChange } from '../recovery';

function getScenarioPlan({ tracked, today }: Scenario) {
  return getPlan(tracked, today);
}

const flaggedArbitrary = scenarioArbitrary.filter(
  (scenario) => !['onTrack', 'done'].includes(getScenarioPlan(scenario).risk),
);

function applyChange({ tracked, today }: Scenario, change: RecoveryChange) {
  const project = applyRecoveryChange(tracked, change, today);
  return {
    project,
    plan: computePlan(project, tracked.entries, today),
    failure: findChangeFailure(project, tracked.project, sumAmounts(tracked.entries), today),
  };
}

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);
}

/** Changes of every kind, from the smallest to the largest, listed without any search. */
function listPossibleChanges(scenario: Scenario): RecoveryChange[] {
  const {
    today,
    tracked: { project },
  } = scenario;
  const { done, remaining } = getScenarioPlan(scenario);
  const upcomingDates = project.offDates.filter((date) => date > today);
  const deadlines = [
    ...listIntegers(1, 30).map((dayCount) => addDays(project.deadline, dayCount)),
    getEnterableRange(today).last,
  ];
  const totals = listIntegers(done + 1, done + Math.min(remaining - 1, 30));
  return [
    { kind: 'acceptTarget' },
    { kind: 'workOffDates', dates: upcomingDates },
    ...upcomingDates.map((date) => ({ kind: 'workOffDates', dates: [date] }) as const),
    ...listIntegers(1, project.bufferDays).map(
      (dayCount) => ({ kind: 'useBuffer', dayCount }) as const,
    ),
    ...project.weeklyOff.map((weekday) => ({ kind: 'workWeekday', weekday }) as const),
    ...deadlines.map((deadline) => ({ kind: 'moveDeadline', deadline }) as const),
    ...totals.map((totalAmount) => ({ kind: 'cutTotal', totalAmount }) as const),
  ];
}

describe('every offered option', () => {
  it('gives exactly the previewed project and plan, and is valid', () => {
    assertProperty(flaggedArbitrary, (scenario) => {
      for (const { change, project, plan } of listRecoveryOptions(
        scenario.tracked,
        scenario.today,
      )) {
        expect(applyChange(scenario, change)).toEqual({ project, plan, failure: null });
      }
    });
  });

  it('lowers the risk or the daily amount', () => {
    assertProperty(flaggedArbitrary, (scenario) => {
      const before = getScenarioPlan(scenario);
      const unhelpfulOptions = listRecoveryOptions(scenario.tracked, scenario.today).filter(
        ({ plan }) =>
          plan.risk === before.risk
            ? plan.requiredPace >= before.requiredPace
            : RISK_LEVELS.indexOf(plan.risk) < RISK_LEVELS.indexOf(before.risk),
      );

      expect(unhelpfulOptions).toEqual([]);
    });
  });

  it('leaves work to do', () => {
    assertProperty(flaggedArbitrary, ({ tracked, today }) => {
      expect(listRecoveryOptions(tracked, today).map(({ plan }) => plan.risk)).not.toContain(
        'done',
      );
    });
  });
});

describe('the offered options', () => {
  it('are at most three', () => {
    assertProperty(flaggedArbitrary, ({ tracked, today }) => {
      expect(listRecoveryOptions(tracked, today).length).toBeLessThanOrEqual(3);
    });
  });

  it('include one that is on track whenever any valid change is', () => {
    const recoverableArbitrary = flaggedArbitrary.filter((scenario) =>
      listPossibleChanges(scenario).some((change) => {
        const { plan, failure } = applyChange(scenario, change);
        return failure === null && plan.risk === 'onTrack';
      }),
    );
    assertProperty(recoverableArbitrary, ({ tracked, today }) => {
      expect(listRecoveryOptions(tracked, today).map(({ plan }) => plan.risk)).toContain('onTrack');
    });
  });

  it('are a new deadline for every overdue project', () => {
    const overdueArbitrary = scenarioArbitrary.filter(
      (scenario) => getScenarioPlan(scenario).risk === 'overdue',
    );
    assertProperty(overdueArbitrary, ({ tracked, today }) => {
      expect(listRecoveryOptions(tracked, today).map(({ change }) => change.kind)).toEqual([
        'moveDeadline',
      ]);
    });
  });
});

describe('working a weekly day off', () => {
  it('gives the same actual pace as re-planning without it', () => {
    assertProperty(scenarioArbitrary, (scenario) => {
      const { actualPace } = applyChange(scenario, { kind: 'acceptTarget' }).plan;
      for (const weekday of scenario.tracked.project.weeklyOff) {
        expect(applyChange(scenario, { kind: 'workWeekday', weekday }).plan.actualPace).toBe(
          actualPace,
        );
      }
    });
  });
});
