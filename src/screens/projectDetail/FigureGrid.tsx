import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatNumber } from '../../domain/format';
import { useIsLargeText, useIsNarrow } from '../../hooks/useLayoutSize';
import { SPACE } from '../../styles/tokens';

export interface Figure {
  label: string;
  value: string;
  suffix?: string;
}

export function createPaceFigure(
  label: string,
  pace: number | null,
  format = formatNumber,
): Figure {
  return pace === null ? { label, value: '–' } : { label, value: format(pace), suffix: 'a day' };
}

/** A longer value, such as `60,000`, leaves no room for its unit in a third of the card. */
const MAX_NARROW_VALUE_LENGTH = 5;

export function FigureGrid({ figures }: { figures: readonly Figure[] }) {
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const hasLongValue = figures.some(({ value }) => value.length > MAX_NARROW_VALUE_LENGTH);
  const maxColumnCount = isNarrow || hasLongValue ? 2 : 3;
  const columnCount = isLargeText && hasLongValue ? 1 : maxColumnCount;
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, suffix }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}:`, value, suffix].join(' ').trim()}
          style={{ width: `${Math.floor(100 / columnCount)}%` }}
        >
          <AppText variant="small" color="secondaryText" style={styles.label}>
            {label}
          </AppText>
          <View style={styles.value}>
            <AppText variant="heading" maxFontSizeMultiplier={1.5}>
              {value}
            </AppText>
            {suffix && (
              <AppText variant="caption" color="secondaryText">
                {suffix}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md },
  label: { fontSize: 13 },
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    paddingEnd: SPACE.sm,
    columnGap: SPACE.xs,
  },
});
