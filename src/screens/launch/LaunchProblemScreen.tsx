import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { DeleteAllDialog } from '../../components/overlays/DeleteAllDialog';
import { ToastHost } from '../../components/ToastHost';
import { IsOverlayOpenContext, useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions, useServices, useToday } from '../../contexts/StoreContext';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';
import type { Backup } from '../../storage/backup';
import type { LaunchProblem } from '../../store/state';
import { SPACE } from '../../styles/tokens';
import { describeBackupTime, describeContents } from '../../utils/backupText';
import { StandaloneScreen } from './StandaloneScreen';

const PROBLEM_TEXTS = {
  corrupt: {
    icon: 'database',
    title: 'Your saved data is damaged',
    message:
      'Countback can’t open it, and has changed nothing. Restore a backup, or reset to start over.',
  },
  missing: {
    icon: 'database',
    title: 'Your saved data is missing',
    message: 'The phone’s storage came back empty. Restore a backup, or reset to start over.',
  },
  newer: {
    icon: 'arrow-up-circle',
    title: 'Please update the app',
    message:
      'Your data was saved by a newer version of Countback. It is safe, and opens once you update the app.',
  },
  unreadable: {
    icon: 'hard-drive',
    title: 'Couldn’t read your data',
    message:
      'The phone’s storage didn’t answer. Nothing was changed. If it keeps happening, restart your phone.',
  },
} as const;

interface LaunchProblemScreenProps {
  problem: LaunchProblem;
  automaticBackup: Backup | null;
}

export function LaunchProblemScreen({ problem, automaticBackup }: LaunchProblemScreenProps) {
  const insets = useSafeAreaInsets();
  const { loadData } = useActions();
  const openOverlay = useOpenOverlay();
  const isOverlayOpen = use(IsOverlayOpenContext);
  const restoreFromFile = useRestoreFromFile();
  return (
    <StandaloneScreen>
      <EmptyState {...PROBLEM_TEXTS[problem]} tone="warning">
        {problem !== 'newer' && !automaticBackup && (
          <Button
            label="Try again"
            icon="refresh-cw"
            tone="primary"
            size="large"
            onPress={loadData}
          />
        )}
        {automaticBackup && <AutomaticBackupOffer backup={automaticBackup} />}
        {(problem === 'corrupt' || problem === 'missing') && (
          <>
            <Button
              label="Restore from a backup"
              icon="download"

              onPress={restoreFromFile}
            />
            <Button
              label="Reset"
              icon="trash-2"
              tone="danger"
              onPress={() => openOverlay(<DeleteAllDialog />)}
            />
          </>
        )}
      </EmptyState>
      {!isOverlayOpen && <ToastHost top={insets.top + SPACE.sm} />}
    </StandaloneScreen>
  );
}

function AutomaticBackupOffer({ backup }: { backup: Backup }) {
  const { restoreBackup } = useActions();
  const { uses24HourClock } = useServices().deviceInfo;
  const today = useToday();
  return (
    <>
      <Notice tone="success" icon="shield" title="There is an automatic backup">
        {`Saved ${describeBackupTime(backup, today, uses24HourClock)}, with ${describeContents(backup.data)}.`}
      </Notice>
      <Button
        label="Use the automatic backup"
        tone="primary"
        size="large"
        onPress={() => restoreBackup(backup)}
      />
    </>
  );
}
