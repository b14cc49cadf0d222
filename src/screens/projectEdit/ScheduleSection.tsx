import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useToday } from '../../contexts/StoreContext';
import { addDays, addMonths, getEnterableRange, getLaterDate } from '../../domain/calendar';
import type { ProjectFormValues } from '../../domain/projectForm';
import { BufferField } from './BufferField';
import { DateField } from './DateField';
import { FieldRow } from './FormField';
import { OffDatesField } from './OffDatesField';
import { WeeklyOffField } from './WeeklyOffField';

export function ScheduleSection({ projectId }: { projectId: string | null }) {
  const today = useToday();
  const startDate = useWatch<ProjectFormValues, 'startDate'>({ name: 'startDate' });
  const range = getEnterableRange(today);
  const firstDeadline = getLaterDate(startDate, projectId === null ? addDays(today, 1) : today);
  const firstDay = getLaterDate(startDate, today);
  const prefix = startDate > today ? 'After' : 'In';
  const shortcuts = [
    { label: `${prefix} a week`, date: addDays(firstDay, 7) },
    { label: `${prefix} a month`, date: addMonths(firstDay, 1) },
    { label: `${prefix} 3 months`, date: addMonths(firstDay, 3) },
  ];

  return (
    <Section icon="calendar" title="Schedule">
      <Card>
        <FieldRow names={['startDate', 'deadline']}>
          <DateField name="startDate" label="Start" range={range} />
          <DateField
            name="deadline"
            label="Deadline"
            range={{ ...range, first: firstDeadline }}
            shortcuts={shortcuts}
          />
        </FieldRow>
        <FieldRow names={['weeklyOff']}>
          <WeeklyOffField />
        </FieldRow>
        <View>
          <OffDatesField projectId={projectId} />
          <BufferField />
        </View>
      </Card>
    </Section>
  );
}
