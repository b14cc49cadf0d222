import { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  FadeOut,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { EntryFrame } from '../../components/entries/EntryFrame';
import { EntryRow } from '../../components/entries/EntryRow';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import { formatRelativeDate } from '../../domain/format';

const ENTRY_COUNT = 20;

export const RecentEntries = memo(function RecentEntries({ tracked }: { tracked: TrackedProject }) {
  const today = useToday();
  // Swipeable rows are costly and start below the fold, so they skip the screen's first frame.
  const isFirstFrame = useDeferredValue(false, true);
  if (isFirstFrame) return null;

  const entries = tracked.entries.slice(-ENTRY_COUNT).reverse();
  return (
    <Section icon="list" title="Recent entries">
      {entries.length === 0 && (
        <ListCard>
          <ListRow icon="edit-3" title="No progress logged yet." />
        </ListCard>
      )}
      <LayoutAnimationConfig skipEntering skipExiting>
        <View>
          {entries.map((entry, index) => (
            <Animated.View
              key={entry.id}
              entering={FadeIn}
              exiting={FadeOut}
              layout={LinearTransition}
            >
              <EntryFrame isFirst={index === 0} isLast={index === entries.length - 1}>
                <EntryRow
                  entry={entry}
                  title={formatRelativeDate(entry.date, 'medium', today)}
                  subtitle={entry.note}
                />
              </EntryFrame>
            </Animated.View>
          ))}
        </View>
      </LayoutAnimationConfig>
    </Section>
  );
});
