import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { SwitchRow } from '../../components/SwitchRow';
import { FieldRow, FormField, FormTextField } from './FormField';
import { useProjectField } from './useProjectForm';

const PRIORITY_OPTIONS = [
  { value: 'low', label: 'Low' },
  { value: 'normal', label: 'Normal' },
  { value: 'high', label: 'High' },
] as const;

export function LimitSection() {
  const priority = useProjectField('priority');
  const isFocus = useProjectField('isFocus');
  return (
    <Section icon="sliders" title="Limit and priority">
      <Card>
        <FieldRow names={['dailyCap']}>
          <FormTextField
            name="dailyCap"
            label="Daily limit"
            inputMode="numeric"
            placeholder="No limit"
          />
        </FieldRow>
        <FormField label="Priority">
          <SegmentedControl
            label="Priority"
            options={PRIORITY_OPTIONS}
            value={priority.value}
            onChange={priority.onChange}
          />
        </FormField>
        <SwitchRow
          title="Focus project"
          subtitle="First on Today, and on the widget"
          value={isFocus.value}
          onChange={isFocus.onChange}
        />
      </Card>
    </Section>
  );
}
