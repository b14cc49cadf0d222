import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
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
import { isRecovering } from '../../domain/plan';
import { getPlan } from '../../domain/projectPlans';
import {
  listRecoveryOptions,
  type RecoveryChange,
  type RecoveryOption,
} from '../../domain/recovery';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useNewDeadlineSheet } from '../../hooks/useNewDeadlineSheet';
import { SPACE } from '../../styles/tokens';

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
  const dailyAmount = `${formatAmount(plan.requiredPace, unit)} a day`;
  const openDeadlineSheet = useNewDeadlineSheet(projectId);
  const applyChange = useExclusiveCallback((change: RecoveryChange) =>
    applyRecovery(projectId, change),
  );

  return (
    <Section icon="life-buoy" title="Ways to catch up">
      <ListCard>
        {isRecovering(plan) && (
          <ListRow
            icon="check"
            title={`Keep to ${dailyAmount}`}
            subtitle="Nothing has to change. “At risk” clears as your average catches up."
          />
        )}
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
        {isOverdue && (
          <LinkRow icon="calendar" title="Choose your own deadline" onPress={openDeadlineSheet} />
        )}
        {!isOverdue && options.length === 0 && (
          <LinkRow
            icon="edit-2"
            title="Edit the plan"
            subtitle={`Or keep it and do ${dailyAmount}.`}
            onPress={() => navigation.navigate('ProjectEdit', { mode: 'edit', projectId })}
          />
        )}
        {options.some((option) => isRecovering(option.plan)) && (
          <AppText variant="caption" color="secondaryText" style={styles.footnote}>
            “At risk” clears after a few days of meeting the new target.
          </AppText>
        )}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: SPACE.sm },
});
