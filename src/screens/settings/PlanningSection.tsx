import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeRow } from '../../components/TimeRow';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { listActiveProjects } from '../../domain/appData';
import { formatWeekday } from '../../domain/format';

const WEEK_STARTS = [0, 1] as const;

export function PlanningSection() {
  const { updateSettings, setRemindersEnabled } = useActions();
  const settings = useAppState((state) => state.data.settings);
  const hasProjectReminder = useAppState(({ data }) =>
    listActiveProjects(data).some(({ project }) => project.reminderEnabled),
  );
  return (
    <Section title="Planning">
      <ListCard>
        <ListRow icon="calendar" title="Week starts on">
          <SegmentedControl
            label="Week starts on"
            options={WEEK_STARTS.map((value) => ({ value, label: formatWeekday(value, 'short') }))}
            value={settings.weekStart}
            onChange={(weekStart) => updateSettings({ weekStart })}
          />
        </ListRow>
        <SwitchRow
          icon="bell"
          title="Reminders"
          subtitle={
            settings.notificationsEnabled && !hasProjectReminder
              ? 'Edit a project to give it one'
              : undefined
          }
          value={settings.notificationsEnabled}
          onChange={setRemindersEnabled}
        />
        <TimeRow
          icon="clock"
          title="Default reminder time"
          value={settings.defaultReminderTime}
          onChange={(defaultReminderTime) => updateSettings({ defaultReminderTime })}
        />
      </ListCard>
    </Section>
  );
}
