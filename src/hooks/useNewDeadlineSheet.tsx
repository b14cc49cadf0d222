import { DateSheet } from '../components/calendar/DateSheet';
import { useOpenOverlay } from '../contexts/OverlayContext';
import { useActions, useToday } from '../contexts/StoreContext';
import { getEnterableRange } from '../domain/calendar';

/** Returns a function that asks for a new deadline and applies it, with Undo. */
export function useNewDeadlineSheet(projectId: string): () => void {
  const openOverlay = useOpenOverlay();
  const { applyRecovery } = useActions();
  const today = useToday();
  return () =>
    openOverlay(
      <DateSheet
        title="New deadline"
        value=""
        range={{ first: today, last: getEnterableRange(today).last }}
        onChange={(deadline) => applyRecovery(projectId, { kind: 'moveDeadline', deadline })}
      />,
    );
}
