import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../contexts/ThemeContext';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useAppTheme();
  const selectedStyle = { backgroundColor: colors.raised, boxShadow: `0 1px 4px ${colors.shadow}` };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: colors.input }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && selectedStyle]}>
              <AppText
                variant="small"
                weight="semibold"
                color={isSelected ? 'text' : 'secondaryText'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, padding: 3 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.control - 3,
  },
});
