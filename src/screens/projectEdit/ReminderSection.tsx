import { Keyboard } from 'react-native';

import { ListCard } from '../../components/ListCard';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { TimeRow } from '../../components/TimeRow';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useTrackedProject } from '../../hooks/useTrackedProject';
import { useProjectField } from './useProjectForm';

export function ReminderSection({ projectId }: { projectId: string | null }) {
  const { requestReminderPermission } = useActions();
  const isEnabled = useProjectField('reminderEnabled');
  const time = useProjectField('reminderTime');
  const areRemindersOn = useAppState((state) => state.data.settings.notificationsEnabled);
  const wasEnabled = useTrackedProject(projectId)?.project.reminderEnabled ?? false;
  const isPaused = wasEnabled && isEnabled.value && !areRemindersOn;

  async function setEnabled(value: boolean) {
    // The keyboard would cover the toast that explains a refused permission.
    Keyboard.dismiss();
    isEnabled.onChange(value && (await requestReminderPermission()));
  }

  return (
    <Section icon="bell" title="Reminder">
      <ListCard>
        <SwitchRow
          title="Daily reminder"
          subtitle={
            isPaused
              ? 'Paused while reminders are off in Settings'
              : 'Only on days with something left to do'
          }
          value={isEnabled.value}
          onChange={setEnabled}
        />
        {isEnabled.value && (
          <TimeRow title="Reminder time" value={time.value} onChange={time.onChange} />
        )}
      </ListCard>
    </Section>
  );
}
