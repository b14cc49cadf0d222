import { StyleSheet, View } from 'react-native';

import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions } from '../../contexts/StoreContext';
import { formatAmount, formatSignedNumber } from '../../domain/format';
import type { Plan } from '../../domain/plan';
import type { Project } from '../../domain/schemas';
import { useCompletionOffer } from '../../hooks/useCompletionOffer';
import { useIsLargeText } from '../../hooks/useLayoutSize';
import { SPACE } from '../../styles/tokens';
import { Button } from '../Button';
import { EntrySheet } from './EntrySheet';

const QUICK_AMOUNTS = [1, 5];

interface QuickLogButtonsProps {
  project: Project;
  plan: Plan;
  /** Smaller buttons, without the one that logs the rest of today's target. */
  isCompact?: boolean;
}

/** The buttons keep their widths as the numbers change, so none moves between two taps. */
export function QuickLogButtons({ project, plan, isCompact = false }: QuickLogButtonsProps) {
  const { logAmount, logRestOfToday } = useActions();
  const openOverlay = useOpenOverlay();
  const offerCompletion = useCompletionOffer(project);
  const isLargeText = useIsLargeText();
  const { id, name, unit } = project;
  const size = isCompact ? 'small' : 'medium';
  const isMet = plan.remainingToday === 0;
  // Wide enough for the check icon and the whole target, in points at the default font size.
  const restWidth = Math.max(68, 36 + 10 * formatSignedNumber(plan.todayTarget).length);

  return (
    <View style={styles.row}>
      {QUICK_AMOUNTS.map((amount) => (
        <Button
          key={amount}
          label={formatSignedNumber(amount)}
          aria-label={`${formatSignedNumber(amount)} ${unit}, ${name}`}
          size={size}
          style={styles.button}
          onPress={() => logAmount(id, amount).then(offerCompletion)}
        />
      ))}
      <Button
        label="Custom"
        aria-label={`Custom amount, ${name}`}
        size={size}
        style={[styles.button, isCompact && styles.compactButton]}
        onPress={() => openOverlay(<EntrySheet projectId={id} />)}
      />
      {!isCompact && plan.todayTarget > 0 && (
        <Button
          icon="check"
          label={isMet ? 'Met' : formatSignedNumber(plan.remainingToday)}
          aria-label={
            isMet
              ? `Today’s target met, ${name}`
              : `Log the rest of today, ${formatAmount(plan.remainingToday, unit)}, ${name}`
          }
          tone={isMet ? 'success' : 'primary'}
          disabled={isMet}
          style={[styles.button, styles.rest, { width: isLargeText ? '100%' : restWidth }]}
          onPress={() => logRestOfToday(id).then(offerCompletion)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 3, paddingHorizontal: SPACE.xs },
  compactButton: { paddingHorizontal: SPACE.sm },
  rest: { flexGrow: 1 },
});
