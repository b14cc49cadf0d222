import { memo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions, useServices } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { formatSignedNumber, formatTime } from '../../domain/format';
import type { ProgressEntry } from '../../domain/schemas';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import { TONE_COLORS } from '../../styles/palette';
import { COMPACT_FONT_SCALE, RADIUS, SPACE } from '../../styles/tokens';
import { toLocalDate } from '../../utils/localTime';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { EntrySheet } from './EntrySheet';

/** A swipe past this distance sends the row off the card and deletes its entry. */
const DELETE_DISTANCE = 96;
const SLIDE_SPRING = { mass: 1, stiffness: 900, damping: 50 };
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface EntryRowProps {
  entry: ProgressEntry;
  title: string;
  subtitle: string | null;
}

/** A tap edits the entry. A swipe, or the screen reader's action, deletes it. */
export const EntryRow = memo(function EntryRow({ entry, title, subtitle }: EntryRowProps) {
  const { colors, isRightToLeft } = useAppTheme();
  const { uses24HourClock } = useServices().deviceInfo;
  const { deleteEntry } = useActions();
  const openOverlay = useOpenOverlay();
  const isLargeText = useIsLargeText();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);

  const createdAt = new Date(entry.createdAt);
  // The creation time says nothing about the day of an entry that was logged afterwards.
  const time =
    toLocalDate(createdAt) > entry.date ? 'Added later' : formatTime(createdAt, uses24HourClock);
  const amountColors = entry.amount < 0 ? TONE_COLORS.neutral : TONE_COLORS.accent;

  async function deleteSwipedEntry() {
    await deleteEntry(entry);
    // The row remains if the deletion was refused, or if the list reuses it for another entry.
    swipeable.current?.reset();
    isSwiping.current = false;
  }

  const renderDeleteAction = () => (
    <View aria-hidden style={[styles.deleteAction, { backgroundColor: colors.dangerFill }]}>
      <Icon name="trash-2" color="onDangerFill" />
      <AppText weight="semibold" color="onDangerFill" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        Delete
      </AppText>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      testID={`entry-${entry.id}`}
      renderLeftActions={isRightToLeft ? renderDeleteAction : undefined}
      renderRightActions={isRightToLeft ? undefined : renderDeleteAction}
      leftThreshold={DELETE_DISTANCE}
      rightThreshold={DELETE_DISTANCE}
      animationOptions={SLIDE_SPRING}
      overshootLeft={false}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwiping.current = true;
      }}
      onSwipeableClose={() => {
        isSwiping.current = false;
      }}
      onSwipeableOpen={deleteSwipedEntry}
    >
      <Pressable
        role="button"
        accessibilityHint="Edits this entry"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => deleteEntry(entry)}
        onPress={() =>
          !isSwiping.current &&
          openOverlay(<EntrySheet projectId={entry.projectId} entry={entry} />)
        }
        style={({ pressed }) => [
          styles.row,
          isLargeText && styles.stacked,
          { backgroundColor: pressed ? colors.input : colors.surface },
        ]}
      >
        <View style={[styles.amount, { backgroundColor: colors[amountColors.background] }]}>
          <AppText weight="bold" color={amountColors.text}>
            {formatSignedNumber(entry.amount)}
          </AppText>
        </View>
        <View style={isLargeText ? styles.stackedText : styles.text}>
          <AppText weight="semibold">{title}</AppText>
          {subtitle && (
            <AppText variant="small" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="secondaryText">
          {time}
        </AppText>
      </Pressable>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 60,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: SPACE.xs },
  amount: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  deleteAction: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
  },
});
