import { StyleSheet, View } from 'react-native';
import { Circle, Line, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { TrackedProject } from '../../domain/appData';
import { type CalendarDate, getWeekday, toDayNumber } from '../../domain/calendar';
import { getRecentBars, type RecentBar } from '../../domain/charts';
import {
  formatAmount,
  formatCompactNumber,
  formatNumber,
  formatRelativeDate,
  formatWeekday,
} from '../../domain/format';
import { getPlan } from '../../domain/projectPlans';
import { COMPACT_FONT_SCALE, SPACE } from '../../styles/tokens';
import { ChartCanvas } from './ChartCanvas';
import { ChartLegend } from './ChartLegend';

const HEIGHT = 124;
const LABEL_HEIGHT = 16;
const MIN_BAR_HEIGHT = 4;

function describeBars(bars: readonly RecentBar[], unit: string, today: CalendarDate): string {
  const days = bars
    .filter(({ amount }) => amount !== 0)
    .map(
      ({ date, amount }) =>
        `${formatRelativeDate(date, 'medium', today)}: ${formatAmount(amount, unit)}`,
    );
  return days.length === 0
    ? 'Nothing logged in the last 14 days.'
    : `Last 14 days. ${days.join('. ')}.`;
}

export function RecentBarsSection({ tracked }: { tracked: TrackedProject }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const { baselinePace } = getPlan(tracked, today);
  const bars = getRecentBars(tracked, today);
  const amounts = bars.map(({ amount }) => amount);
  const highest = Math.max(1, baselinePace, ...amounts);
  const lowest = Math.min(0, ...amounts);
  const toY = (amount: number) =>
    LABEL_HEIGHT + ((highest - amount) / (highest - lowest)) * (HEIGHT - LABEL_HEIGHT - 1);
  const getBarTop = (amount: number) =>
    amount > 0 ? Math.min(toY(amount), toY(0) - MIN_BAR_HEIGHT) : toY(0);
  const baselineStroke = { stroke: colors.switchTrack, strokeWidth: 1, strokeDasharray: [3, 3] };

  function renderBar({ date, amount, isDayOff }: RecentBar, centerX: number, barWidth: number) {
    if (amount === 0 && isDayOff) {
      return (
        <Circle
          key={date}
          cx={centerX}
          cy={toY(0) - 3}
          r={2.5}
          stroke={colors.secondaryText}
          fill="none"
        />
      );
    }
    const column = { x: centerX - barWidth / 2, width: barWidth };
    if (amount === 0)
      return (
        <Rect key={date} {...column} y={toY(0) - 3} height={3} rx={1.5} fill={colors.border} />
      );
    return (
      <Rect
        key={date}
        {...column}
        y={getBarTop(amount)}
        height={Math.max(MIN_BAR_HEIGHT, Math.abs(toY(amount) - toY(0)))}
        rx={4}
        fill={amount < 0 ? colors.switchTrack : colors.accent}
        fillOpacity={date === today ? 1 : 0.5}
      />
    );
  }

  return (
    <Section icon="bar-chart-2" title="Last 14 days">
      <Card accessible role="img" aria-label={describeBars(bars, tracked.project.unit, today)}>
        <View>
          <ChartCanvas height={HEIGHT}>
            {(width) => (
              <>
                <Line
                  x1={0}
                  x2={width}
                  y1={toY(baselinePace)}
                  y2={toY(baselinePace)}
                  {...baselineStroke}
                />
                {bars.map((bar, index) =>
                  renderBar(
                    bar,
                    ((index + 0.5) * width) / bars.length,
                    (0.7 * width) / bars.length,
                  ),
                )}
              </>
            )}
          </ChartCanvas>
          <View style={[StyleSheet.absoluteFill, styles.columns]}>
            {bars.map(({ date, amount }) => (
              <View key={date} style={styles.column}>
                {amount !== 0 && (
                  <AppText
                    weight="semibold"
                    isCentered
                    maxFontSizeMultiplier={1}
                    style={[styles.amount, { top: getBarTop(amount) - LABEL_HEIGHT }]}
                  >
                    {formatCompactNumber(amount, 1_000)}
                  </AppText>
                )}
              </View>
            ))}
          </View>
          {amounts.every((amount) => amount === 0) && (
            <AppText
              variant="small"
              color="secondaryText"
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.emptyText}
            >
              Each day you log becomes a bar.
            </AppText>
          )}
          <View style={[styles.columns, styles.weekdays]}>
            {bars.map(({ date }) => (
              <AppText
                key={date}
                variant="caption"
                weight={date === today ? 'bold' : 'regular'}
                color={date === today ? 'accent' : 'secondaryText'}
                isCentered
                maxFontSizeMultiplier={1.15}
                style={styles.column}
              >
                {formatWeekday(getWeekday(toDayNumber(date)), 'narrow')}
              </AppText>
            ))}
          </View>
        </View>
        <ChartLegend
          items={[{ label: `Baseline ${formatNumber(baselinePace)}`, stroke: baselineStroke }]}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  emptyText: { position: 'absolute', top: HEIGHT / 2 - SPACE.sm, start: 0, end: 0 },
  weekdays: { marginTop: SPACE.sm },
  amount: {
    position: 'absolute',
    start: -SPACE.sm,
    end: -SPACE.sm,
    fontSize: 10,
    lineHeight: LABEL_HEIGHT,
  },
});
