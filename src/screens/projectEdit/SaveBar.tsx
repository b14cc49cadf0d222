import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useToday } from '../../contexts/StoreContext';
import { formatAmount, formatCount, formatDate } from '../../domain/format';
import type { ProjectFormResult, ProjectFormValues } from '../../domain/projectForm';
import { getPlan } from '../../domain/projectPlans';
import type { ProgressEntry } from '../../domain/schemas';
import { COMPACT_FONT_SCALE, SPACE } from '../../styles/tokens';
import { describeCapExcess } from '../../utils/planText';

const FIELDS_WITHOUT_EFFECT = ['name', 'unit'];

interface SaveBarProps {
  entries: readonly ProgressEntry[] | undefined;
  parseValues(values: ProjectFormValues): ProjectFormResult;
  onSave(): void;
}

/** The save button, under the daily target that the form's values give. */
export function SaveBar({ onSave, ...previewProps }: SaveBarProps) {
  return (
    <BottomBar>
      <View accessible aria-live="polite" style={styles.preview}>
        <TargetPreview {...previewProps} />
      </View>
      <Button label="Save project" tone="primary" size="large" onPress={onSave} />
    </BottomBar>
  );
}

function TargetPreview({ entries = [], parseValues }: Omit<SaveBarProps, 'onSave'>) {
  const today = useToday();
  const values = useWatch({ compute: (current: ProjectFormValues) => current });
  const { isSubmitted } = useFormState();
  const { project, failures } = parseValues(values);
  const failure = failures.find(({ field = '' }) => !FIELDS_WITHOUT_EFFECT.includes(field));
  const smallText = {
    variant: 'small',
    color: 'secondaryText',
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  } as const;

  if (values.totalAmount === '' || values.deadline === '') {
    return <AppText {...smallText}>Add a total and a deadline to see your daily target.</AppText>;
  }
  if (failure)
    return (
      <AppText {...smallText}>{isSubmitted ? 'Check the marked fields.' : failure.message}</AppText>
    );

  const plan = getPlan({ project, entries }, today);
  if (plan.risk === 'overdue')
    return <AppText {...smallText}>Choose a new deadline for a fresh daily target.</AppText>;
  return (
    <>
      <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.target}>
        <AppText variant="subheading" weight="bold" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatAmount(plan.requiredPace, project.unit).trim()}
        </AppText>
        {' a day'}
      </AppText>
      <AppText {...smallText} color={plan.capExcess > 0 ? 'danger' : 'secondaryText'}>
        {plan.capExcess > 0
          ? describeCapExcess(plan)
          : `${formatCount(plan.workdaysLeft, 'workday')} · by ${formatDate(plan.effectiveDeadline, 'short', today)}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
    minHeight: 24,
    paddingHorizontal: SPACE.xs,
  },
  target: { lineHeight: 24 },
});
