import { useNavigation } from '@react-navigation/native';

import { ListCard } from '../../components/ListCard';
import { LinkRow } from '../../components/ListRow';
import { DeleteAllDialog } from '../../components/overlays/DeleteAllDialog';
import { Section } from '../../components/Section';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { listActiveProjects } from '../../domain/appData';
import { formatNumber } from '../../domain/format';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useRestoreFromFile } from '../../hooks/useRestoreFromFile';

export function DataSection() {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const actions = useActions();
  const exportBackup = useExclusiveCallback(actions.exportBackup);
  const exportEntries = useExclusiveCallback(actions.exportEntries);
  const restoreFromFile = useRestoreFromFile();
  const inactiveCount = useAppState(
    ({ data }) => data.projects.length - listActiveProjects(data).length,
  );
  return (
    <Section title="Your data">
      <ListCard>
        <LinkRow
          icon="archive"
          title="Completed and archived"
          value={formatNumber(inactiveCount)}
          onPress={() => navigation.navigate('InactiveProjects')}
        />
        <LinkRow icon="upload" title="Export a backup" onPress={exportBackup} />
        <LinkRow icon="download" title="Restore from a backup" onPress={restoreFromFile} />
        <LinkRow icon="grid" title="Export entries as CSV" onPress={exportEntries} />
        <LinkRow
          icon="trash-2"
          title="Delete all data"
          isDestructive
          onPress={() =>
            openOverlay(
              <DeleteAllDialog onDeleted={() => navigation.navigate('Tabs', { screen: 'Home' })} />,
            )
          }
        />
      </ListCard>
    </Section>
  );
}
