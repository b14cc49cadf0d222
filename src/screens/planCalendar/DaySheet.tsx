import { useState } from 'react';

import { Button } from '../../components/Button';
import { ShareDaysOffRow } from '../../components/calendar/ShareDaysOffRow';
import { EntrySheet } from '../../components/entries/EntrySheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { RiskOutcome } from '../../components/RiskOutcome';
import { useOpenOverlay, useOverlayLayer } from '../../contexts/OverlayContext';
import { useActions, useToday } from '../../contexts/StoreContext';
import { addDaysOff, removeDayOff } from '../../domain/daysOff';
import { formatAmount, formatDate, formatNumber } from '../../domain/format';
import type { CalendarDay } from '../../domain/planCalendar';
import { getPlan } from '../../domain/projectPlans';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useSheetProject } from '../../hooks/useSheetProject';

function describeDayPlan(day: CalendarDay, unit: string): string {
  if (day.target !== null && day.runningTotal !== null) {
    return `${formatAmount(day.target, unit)}, up to ${formatNumber(day.runningTotal)}`;
  }
  if (day.isDayOff) return 'Day off';
  return day.isBuffer ? 'Buffer day, with nothing planned' : 'Nothing planned';
}

/** Today or a coming day: shows what taking it off, or working it, would do, and applies that. */
export function DaySheet({ projectId, day }: { projectId: string; day: CalendarDay }) {
  const { tracked, saveAndClose } = useSheetProject(projectId);
  const today = useToday();
  const { takeDayOff, cancelDayOff } = useActions();
  const { close } = useOverlayLayer();
  const openOverlay = useOpenOverlay();
  const [isShared, setIsShared] = useState(false);
  const { date, isDayOff } = day;
  const { unit } = tracked.project;
  const changed = isDayOff
    ? removeDayOff(tracked, date, today)
    : addDaysOff(tracked, [date], today);

  const applyChange = useExclusiveCallback(() =>
    saveAndClose(() =>
      isDayOff ? cancelDayOff(projectId, date) : takeDayOff(projectId, date, isShared),
    ),
  );

  function openEntrySheet() {
    openOverlay(<EntrySheet projectId={projectId} />);
    close();
  }

  return (
    <Sheet
      title={formatDate(date, 'long', today)}
      subtitle={describeDayPlan(day, unit)}
      footer={
        <>
          {date === today && (
            <Button label="Log progress" icon="plus" size="large" onPress={openEntrySheet} />
          )}
          {changed.ok && (
            <Button
              label={isDayOff ? 'Work this day' : 'Take this day off'}
              tone="primary"
              size="large"
              onPress={applyChange}
            />
          )}
        </>
      }
    >
      {changed.ok ? (
        <ListRow
          icon={isDayOff ? 'sun' : 'coffee'}
          title={isDayOff ? 'If you work this day' : 'If you take it off'}
          subtitle={
            <RiskOutcome
              before={getPlan(tracked, today)}
              after={getPlan({ ...tracked, project: changed.value }, today)}
              unit={unit}
            />
          }
        />
      ) : (
        <Notice
          tone="neutral"
          icon="info"
          title={isDayOff ? undefined : 'This day can’t be taken off'}
        >
          {changed.message}
        </Notice>
      )}
      {changed.ok && !isDayOff && (
        <ShareDaysOffRow
          projectId={projectId}
          dates={[date]}
          value={isShared}
          onChange={setIsShared}
        />
      )}
    </Sheet>
  );
}
