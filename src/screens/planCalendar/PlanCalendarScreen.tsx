import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MonthGrid } from '../../components/calendar/MonthGrid';
import { Card } from '../../components/Card';
import { EntrySheet } from '../../components/entries/EntrySheet';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { getDayOfMonth, getEarlierDate, getLaterDate, getMonthStart } from '../../domain/calendar';
import { type CalendarDay, listCalendarDays } from '../../domain/planCalendar';
import { useRouteProject } from '../../hooks/useRouteProject';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../styles/tokens';
import { CalendarLegend } from './CalendarLegend';
import { ComingDays } from './ComingDays';
import { DaySheet } from './DaySheet';
import { PlanDayCell } from './PlanDayCell';

export function PlanCalendarScreen({ route }: ScreenProps<'PlanCalendar'>) {
  const tracked = useRouteProject(route.params.projectId);
  return tracked ? <PlanCalendar tracked={tracked} /> : null;
}

function PlanCalendar({ tracked }: { tracked: TrackedProject }) {
  const insets = useSafeAreaInsets();
  const openOverlay = useOpenOverlay();
  const today = useToday();
  const { project, entries } = tracked;
  const [month, setMonth] = useState(getMonthStart(getLaterDate(today, project.startDate)));
  const days = listCalendarDays(tracked, today, month);
  const range = {
    first: getEarlierDate(project.startDate, entries[0]?.date ?? today),
    last: getLaterDate(project.deadline, today),
  };

  function openDay(day: CalendarDay) {
    openOverlay(
      day.date < today ? (
        <EntrySheet projectId={project.id} initialDraft={{ date: day.date }} />
      ) : (
        <DaySheet projectId={project.id} day={day} />
      ),
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Plan calendar" subtitle={project.name} exit="back" />}
      toastInset={insets.bottom}
    >
      <ScrollView
        contentContainerStyle={[screenStyles.content, { paddingBottom: insets.bottom + SPACE.lg }]}
      >
        <Card style={styles.calendar}>
          <MonthGrid
            month={month}
            range={range}
            onMonthChange={setMonth}
            renderDay={(date) => {
              const day = days[getDayOfMonth(date) - 1];
              return (
                day && (
                  <PlanDayCell
                    day={day}
                    project={project}
                    today={today}
                    onPress={() => openDay(day)}
                  />
                )
              );
            }}
          />
          <CalendarLegend />
        </Card>
        <ComingDays days={days} project={project} onPress={openDay} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.xs },
});
