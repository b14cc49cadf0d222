import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Touchable } from '../../components/Touchable';
import { useActions, useAppState } from '../../contexts/StoreContext';
import { useAppTheme } from '../../contexts/ThemeContext';
import { ACCENT_NAMES, type AccentName } from '../../domain/schemas';
import { ACCENT_COLORS } from '../../styles/accents';
import { MIN_TARGET_SIZE } from '../../styles/tokens';

const MODE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const ACCENT_LABELS: Record<AccentName, string> = {
  rose: 'Rose, and blue in dark mode',
  blue: 'Blue',
  purple: 'Purple',
  mint: 'Mint',
  orange: 'Orange',
};

/** The lower right half of the swatch's circle. */
const HALF_CIRCLE = 'M36.14 7.86A20 20 0 0 1 7.86 36.14Z';

export function AppearanceSection() {
  const { scheme } = useAppTheme();
  const { updateSettings } = useActions();
  const settings = useAppState((state) => state.data.settings);
  return (
    <Section title="Appearance">
      <Card>
        <SegmentedControl
          label="Theme"
          options={MODE_OPTIONS}
          value={settings.themeMode}
          onChange={(themeMode) => updateSettings({ themeMode })}
        />
        <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
          {ACCENT_NAMES.map((accent) => (
            <Touchable
              key={accent}
              role="radio"
              aria-checked={accent === settings.accent}
              aria-label={ACCENT_LABELS[accent]}
              style={styles.swatch}
              onPress={() => updateSettings({ accent })}
            >
              <Svg width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} style={StyleSheet.absoluteFill}>
                <Circle
                  cx={22}
                  cy={22}
                  r={20}
                  fill={ACCENT_COLORS[accent === 'rose' ? 'light' : scheme][accent].accent}
                />
                {accent === 'rose' && (
                  <Path d={HALF_CIRCLE} fill={ACCENT_COLORS.dark.rose.accent} />
                )}
              </Svg>
              {accent === settings.accent && (
                <Icon name="check" size={22} color={accent === 'rose' ? 'onHeader' : 'onAccent'} />
              )}
            </Touchable>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', justifyContent: 'space-around' },
  swatch: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
