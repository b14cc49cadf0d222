import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { useIsNarrow } from '../../hooks/useLayoutSize';
import { SPACE } from '../../styles/tokens';
import { FieldRow, FormTextField } from './FormField';
import { useProjectField } from './useProjectForm';

const COMMON_UNITS = ['pages', 'words', 'problems', 'items'];

export function BasicsSection() {
  const unit = useProjectField('unit');
  const isNarrow = useIsNarrow();
  const doneField = (
    <FormTextField name="done" label="Already done" inputMode="numeric" placeholder="0" />
  );
  return (
    <Card>
      <FieldRow names={['name']}>
        <FormTextField name="name" label="Name" placeholder="What are you working on?" />
      </FieldRow>
      <FieldRow names={isNarrow ? ['totalAmount', 'unit'] : ['totalAmount', 'unit', 'done']}>
        <FormTextField name="totalAmount" label="Total" inputMode="numeric" />
        <FormTextField name="unit" label="Unit" autoCapitalize="none" />
        {!isNarrow && doneField}
      </FieldRow>
      <View role="radiogroup" aria-label="Common units" style={styles.units}>
        {COMMON_UNITS.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={unit.value === name}
            idleTone="neutral"
            style={styles.unit}
            onPress={() => unit.onChange(name)}
          />
        ))}
      </View>
      {isNarrow && <FieldRow names={['done']}>{doneField}</FieldRow>}
    </Card>
  );
}

const styles = StyleSheet.create({
  units: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  unit: { flexGrow: 1, paddingHorizontal: SPACE.sm },
});
