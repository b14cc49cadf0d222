import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { useToday } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import type { TrackedProject } from '../../domain/appData';
import { type ChartPoint, getProgressChart } from '../../domain/charts';
import { formatDate, formatNumber } from '../../domain/format';
import { getPlan } from '../../domain/projectPlans';
import { COMPACT_FONT_SCALE, SPACE } from '../../styles/tokens';
import { describeForecast, describeProgress } from '../../utils/planText';
import { ChartCanvas } from './ChartCanvas';
import { ChartLegend, type Stroke } from './ChartLegend';

const HEIGHT = 150;
/** Keeps strokes and the dot inside the canvas. */
const PADDING = 6;

export function ProgressChartSection({ tracked }: { tracked: TrackedProject }) {
  const { colors } = useAppTheme();
  const today = useToday();
  const { project } = tracked;
  const chartDate = project.completedDate ?? today;
  const chart = getProgressChart(tracked, chartDate);
  const plan = getPlan(tracked, chartDate);
  const hasForecast = chart.forecast.length > 0 && !plan.isForecastEarly;

  const progress = describeProgress(project, plan.done);
  const deadline = `Deadline ${formatDate(project.deadline, 'short', today)}`;
  const forecast =
    project.status === 'active' && plan.remaining > 0 ? describeForecast(plan, today) : '';
  const strokes = {
    done: { stroke: colors.accent, strokeWidth: 3, strokeLinecap: 'round' },
    planned: { stroke: colors.switchTrack, strokeWidth: 1.5 },
    forecast: {
      stroke: plan.isPaceTooSlow ? colors.warning : colors.success,
      strokeWidth: 2.5,
      strokeDasharray: [0.5, 5],
      strokeLinecap: 'round',
    },
    deadline: { stroke: colors.danger, strokeWidth: 1.5, strokeDasharray: [4, 3] },
  } satisfies Record<string, Stroke>;

  function renderLines(width: number) {
    const toX = (x: number) => PADDING + x * (width - 2 * PADDING);
    const toY = (y: number) => HEIGHT - PADDING - y * (HEIGHT - 2 * PADDING);
    const toPoints = (points: readonly ChartPoint[]) =>
      points.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(' ');
    const area = [{ x: 0, y: 0 }, ...chart.done, { x: chart.todayX, y: 0 }];
    const line = { fill: 'none', strokeLinejoin: 'round' } as const;
    return (
      <>
        {[0, 0.5, 1].map((y) => (
          <Line key={y} x1={toX(0)} x2={toX(1)} y1={toY(y)} y2={toY(y)} stroke={colors.border} />
        ))}
        <Polygon points={toPoints(area)} fill={colors.accent} fillOpacity={0.14} />
        <Line
          x1={toX(chart.deadlineX)}
          x2={toX(chart.deadlineX)}
          y1={0}
          y2={toY(0)}
          {...strokes.deadline}
        />
        <Polyline points={toPoints(chart.planned)} {...line} {...strokes.planned} />
        {hasForecast && (
          <Polyline points={toPoints(chart.forecast)} {...line} {...strokes.forecast} />
        )}
        <Polyline points={toPoints(chart.done)} {...line} {...strokes.done} />
        <Circle
          cx={toX(chart.todayX)}
          cy={toY(plan.done / project.totalAmount)}
          r={4.5}
          fill={colors.accent}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      </>
    );
  }

  return (
    <Section icon="trending-up" title="Whole project">
      <Card
        accessible
        role="img"
        aria-label={`Whole project: ${progress} done. ${deadline}. ${forecast}`.trim()}
        style={styles.card}
      >
        <View style={styles.row}>
          <AppText weight="semibold">{progress}</AppText>
          <AppText weight="semibold" color="accent">
            {`${formatNumber(Math.floor((100 * plan.done) / project.totalAmount))}%`}
          </AppText>
        </View>
        <ChartCanvas height={HEIGHT}>{renderLines}</ChartCanvas>
        <View style={styles.row}>
          {[chart.firstDate, chart.lastDate].map((date, index) => (
            <AppText
              key={index}
              variant="caption"
              color="secondaryText"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatDate(date, 'short', today)}
            </AppText>
          ))}
        </View>
        <ChartLegend
          items={[
            { label: 'Done', stroke: strokes.done },
            { label: 'Plan', stroke: strokes.planned },
            hasForecast && { label: 'Forecast', stroke: strokes.forecast },
            { label: 'Deadline', stroke: strokes.deadline },
          ]}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
});
