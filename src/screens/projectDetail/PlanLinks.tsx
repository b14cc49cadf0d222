import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/ListCard';
import { ActionRow, LinkRow } from '../../components/ListRow';
import { RiskOutcome } from '../../components/RiskOutcome';
import { Section } from '../../components/Section';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { addDaysOff } from '../../domain/daysOff';
import { getPlan } from '../../domain/projectPlans';

export function PlanLinks({ tracked }: { tracked: TrackedProject }) {
  const navigation = useNavigation();
  const { takeDayOff, cancelDayOff, focusProject } = useActions();
  const today = useToday();
  const { id: projectId, unit, isFocus, offDates } = tracked.project;
  const plan = getPlan(tracked, today);
  const withTodayOff = plan.dayState === 'working' ? addDaysOff(tracked, [today], today) : null;
  return (
    <Section icon="calendar" title="Plan">
      <ListCard>
        <LinkRow
          icon="calendar"
          title="Plan calendar"
          subtitle="The target for every day"
          onPress={() => navigation.navigate('PlanCalendar', { projectId })}
        />
        {withTodayOff?.ok && (
          <ActionRow
            actionLabel="Apply"
            icon="coffee"
            title="Take today off"
            subtitle={
              <RiskOutcome
                before={plan}
                after={getPlan({ ...tracked, project: withTodayOff.value }, today)}
                unit={unit}
              />
            }
            onPress={() => takeDayOff(projectId, today, false)}
          />
        )}
        {plan.dayState === 'dayOff' && offDates.includes(today) && (
          <ActionRow
            actionLabel="Apply"
            icon="sun"
            title="Work today after all"
            onPress={() => cancelDayOff(projectId, today)}
          />
        )}
        {!isFocus && (
          <ActionRow
            actionLabel="Apply"
            icon="target"
            title="Make this my focus"
            subtitle="First on Today, and on the widget"
            onPress={() => focusProject(projectId)}
          />
        )}
      </ListCard>
    </Section>
  );
}
