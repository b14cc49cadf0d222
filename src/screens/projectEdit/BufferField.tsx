import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { FieldError } from '../../components/FieldError';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { formatCount, formatNumber } from '../../domain/format';
import { MAX_BUFFER_DAYS } from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useProjectField } from './useProjectForm';

const BUTTON_COLORS = { color: 'onAccentContainer', background: 'accentContainer' } as const;

export function BufferField() {
  const { value, onChange, error } = useProjectField('bufferDays');
  useAnnouncement(formatCount(value, 'buffer day'));
  return (
    <View>
      <ListRow title="Buffer days" subtitle="Workdays kept spare">
        <View style={styles.stepper}>
          <IconButton
            icon="minus"
            label="Fewer buffer days"
            {...BUTTON_COLORS}
            disabled={value === 0}
            onPress={() => onChange(value - 1)}
          />
          <AppText variant="subheading" isCentered style={styles.value}>
            {formatNumber(value)}
          </AppText>
          <IconButton
            icon="plus"
            label="More buffer days"
            {...BUTTON_COLORS}
            disabled={value === MAX_BUFFER_DAYS}
            onPress={() => onChange(value + 1)}
          />
        </View>
      </ListRow>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 36 },
});
