import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { LinkRow, ListRow } from '../../components/ListRow';
import { RiskOutcome } from '../../components/RiskOutcome';
import { Section } from '../../components/Section';
import { useActions, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import type { CalendarDate } from '../../domain/calendar';
import {
  formatAmount,
  formatCount,
  formatDate,
  formatNumber,
  formatWeekday,
} from '../../domain/format';
import { getPlan } from '../../domain/projectPlans';
import {
  listRecoveryOptions,
  type RecoveryChange,
  type RecoveryOption,
} from '../../domain/recovery';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';

const CHANGE_ICONS: Record<RecoveryChange['kind'], IconName> = {
  useBuffer: 'shield',
  workWeekday: 'repeat',
  workOffDates: 'calendar',
  moveDeadline: 'flag',
  cutTotal: 'scissors',
  acceptTarget: 'trending-up',
};

function describeOption({ change, plan }: RecoveryOption, today: CalendarDate): string {
  switch (change.kind) {
    case 'useBuffer':
      return `Use ${formatCount(change.dayCount, 'buffer day')}`;
    case 'workWeekday':
      return `Work every ${formatWeekday(change.weekday, 'long')}`;
    case 'workOffDates': {
      const [firstDate, ...laterDates] = change.dates;
      return firstDate && laterDates.length === 0
        ? `Work on ${formatDate(firstDate, 'medium', today)}`
        : `Work your next ${formatNumber(change.dates.length)} days off`;
    }
    case 'moveDeadline':
      return `Move deadline to ${formatDate(change.deadline, 'short', today)}`;
    case 'cutTotal':
      return `Cut the total to ${formatNumber(change.totalAmount)}`;
    case 'acceptTarget':
      return `Accept ${formatNumber(plan.requiredPace)} a day as the plan`;
  }
}

export function RecoverySection({ tracked }: { tracked: TrackedProject }) {
  const navigation = useNavigation();
  const today = useToday();
  const { applyRecovery } = useActions();
  const { id: projectId, unit } = tracked.project;
  const plan = getPlan(tracked, today);
  const options = listRecoveryOptions(tracked, today);
  const isOverdue = plan.risk === 'overdue';
  const applyChange = useExclusiveCallback((change: RecoveryChange) =>
    applyRecovery(projectId, change),
  );

  return (
    <Section icon="life-buoy" title="Ways to catch up">
      <ListCard>
        {options.map((option) => {
          const title = describeOption(option, today);
          return (
            <ListRow
              key={title}
              icon={CHANGE_ICONS[option.change.kind]}
              title={title}
              subtitle={<RiskOutcome before={plan} after={option.plan} unit={unit} />}
            >
              <Button
                label="Apply"
                aria-label={`Apply: ${title}`}
                size="small"
                onPress={() => applyChange(option.change)}
              />
            </ListRow>
          );
        })}
        {(isOverdue || options.length === 0) && (
          <LinkRow
            icon="edit-2"
            title={isOverdue ? 'Choose your own deadline' : 'Edit the plan'}
            subtitle={
              isOverdue
                ? undefined
                : `Or keep it and do ${formatAmount(plan.requiredPace, unit)} a day.`
            }
            onPress={() => navigation.navigate('ProjectEdit', { mode: 'edit', projectId })}
          />
        )}
      </ListCard>
    </Section>
  );
}
