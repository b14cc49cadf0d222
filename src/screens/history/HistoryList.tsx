import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryFrame } from '../../components/entries/EntryFrame';
import { EntryRow } from '../../components/entries/EntryRow';
import { RowEntrance, useAddedKey } from '../../components/RowEntrance';
import { SectionHeading } from '../../components/Section';
import { useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { formatRelativeDate } from '../../domain/format';
import { groupEntriesByDay, type HistoryRow, listNewestEntries } from '../../domain/history';
import { SPACE } from '../../styles/tokens';

const INITIAL_ENTRY_COUNT = 60;

export function HistoryList({ projects }: { projects: readonly TrackedProject[] }) {
  const today = useToday();
  const [entryCount, setEntryCount] = useState(INITIAL_ENTRY_COUNT);
  const entries = listNewestEntries(projects, entryCount);
  const addedId = useAddedKey(entries.map(({ entry }) => entry.id));

  function renderRow({ item: row }: { item: HistoryRow }) {
    if (row.kind === 'day') {
      return (
        <View style={styles.day}>
          <SectionHeading title={formatRelativeDate(row.date, 'long', today)} />
        </View>
      );
    }
    const { entry, project } = row;
    return (
      <RowEntrance isAdded={entry.id === addedId}>
        <EntryFrame isFirst={row.isFirstOfDay} isLast={row.isLastOfDay}>
          <EntryRow
            entry={entry}
            title={project.name}
            subtitle={entry.note ? `${project.unit} · ${entry.note}` : project.unit}
          />
        </EntryFrame>
      </RowEntrance>
    );
  }

  return (
    <FlashList
      data={groupEntriesByDay(entries)}
      renderItem={renderRow}
      keyExtractor={(row) => (row.kind === 'day' ? row.date : row.entry.id)}
      getItemType={(row) => row.kind}
      onEndReached={() => entries.length === entryCount && setEntryCount(entryCount * 2)}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  day: { paddingTop: SPACE.md },
});
