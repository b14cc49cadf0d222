import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../domain/format';
import type { DayState, Plan } from '../domain/plan';
import { type Tone, TONE_COLORS } from '../styles/palette';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ProgressRing } from './ProgressRing';
import { PulseOnChange } from './PulseOnChange';

/** Without an icon, the ring shows an amount. */
const RING_STYLES: Record<DayState, { tone: Tone; caption: string; icon?: IconName }> = {
  working: { tone: 'accent', caption: 'to go' },
  inBuffer: { tone: 'warning', caption: 'to go' },
  overdue: { tone: 'danger', caption: 'left in all' },
  targetMet: { tone: 'success', caption: 'done', icon: 'check' },
  finished: { tone: 'success', caption: 'finished', icon: 'award' },
  dayOff: { tone: 'accent', caption: 'rest', icon: 'coffee' },
  notStarted: { tone: 'accent', caption: 'not yet', icon: 'sunrise' },
};

/** The approximate width of an Outfit Bold digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.58;

function getFraction({ dayState, loggedToday, todayTarget }: Plan): number {
  if (dayState === 'finished') return 1;
  return todayTarget === 0 ? 0 : Math.min(1, loggedToday / todayTarget);
}

/** Today's number, inside a ring that closes as the target is met. */
export function TodayRing({ plan, size }: { plan: Plan; size: number }) {
  const { tone, caption, icon } = RING_STYLES[plan.dayState];
  const amount = formatNumber(plan.dayState === 'overdue' ? plan.remaining : plan.remainingToday);
  const fontSize = Math.min(size * 0.39, (size * 0.72) / (amount.length * DIGIT_WIDTH));
  return (
    <ProgressRing size={size} fraction={getFraction(plan)} tone={tone}>
      <View accessible style={styles.center}>
        <PulseOnChange value={icon ?? amount}>
          {icon ? (
            <Icon name={icon} size={size * 0.34} color={TONE_COLORS[tone].text} />
          ) : (
            <AppText
              weight="bold"
              maxFontSizeMultiplier={1}
              style={{ fontSize, lineHeight: fontSize * 1.15 }}
            >
              {amount}
            </AppText>
          )}
        </PulseOnChange>
        <AppText variant="small" color="secondaryText" maxFontSizeMultiplier={1.15}>
          {caption}
        </AppText>
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center' },
});
