import { StyleSheet, View } from 'react-native';

import { useActions, useToday } from '../../contexts/StoreContext';
import type { EntryDraft } from '../../domain/entries';
import { formatNumber, formatSignedNumber } from '../../domain/format';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { getPlan } from '../../domain/projectPlans';
import { countCharacters, type ProgressEntry } from '../../domain/schemas';
import { useCompletionOffer } from '../../hooks/useCompletionOffer';
import { useSheetProject } from '../../hooks/useSheetProject';
import { COMPACT_FONT_SCALE, SPACE } from '../../styles/tokens';
import { describeOutcome, describeProgress } from '../../utils/planText';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FieldError } from '../FieldError';
import { Sheet } from '../overlays/Sheet';
import { SegmentedControl } from '../SegmentedControl';
import { TextField } from '../TextField';
import { AmountInput } from './AmountInput';
import { EntryDateButtons } from './EntryDateButtons';
import { useEntryForm } from './useEntryForm';

const MODE_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
  { value: 'set', label: 'Set progress' },
] as const;

const MODE_HINTS = {
  add: 'How much did you do?',
  subtract: 'How much did you count by mistake?',
  set: 'Where are you now, in total?',
};

interface EntrySheetProps {
  projectId: string;
  /** The entry to edit. Without it, the sheet logs a new one. */
  entry?: ProgressEntry;
  initialDraft?: Partial<EntryDraft>;
}

export function EntrySheet({ projectId, entry, initialDraft = {} }: EntrySheetProps) {
  const { tracked, saveAndClose } = useSheetProject(projectId);
  const { project } = tracked;
  const today = useToday();
  const { deleteEntry } = useActions();

  const offerCompletion = useCompletionOffer(project);
  const { values, setValue, submit, preview, failure, hasTypedText } = useEntryForm({
    tracked,
    entry: entry ?? null,
    initialDraft,
    saveAndClose,
    onSaved: offerCompletion,
  });

  function describePreview(): string {
    if (!preview) return MODE_HINTS[values.mode];
    const { amount } = preview.draft;
    if (values.mode === 'set' && amount < 0 && !entry) {
      return `That takes back ${formatNumber(-amount)}. If an earlier entry was a typo, correct it in History first.`;
    }
    const outcome = describeOutcome(project, getPlan(preview.tracked, today), today);
    return values.mode === 'set' ? `That is ${formatSignedNumber(amount)}. ${outcome}` : outcome;
  }

  const progress = describeProgress(project, getPlan(tracked, today).done);
  const isNoteInvalid = failure?.field === 'note';
  return (
    <Sheet
      title={entry ? 'Edit entry' : 'Log progress'}
      subtitle={`${project.name} · ${progress}`}
      hasUnsavedChanges={hasTypedText}
      footer={
        <View style={styles.footer}>
          {entry && (
            <Button
              label="Delete"
              icon="trash-2"
              tone="danger"
              size="large"
              onPress={() => saveAndClose(() => deleteEntry(entry))}
            />
          )}
          <Button label="Save" tone="primary" size="large" style={styles.save} onPress={submit} />
        </View>
      }
    >
      <SegmentedControl
        label="Kind of entry"
        options={MODE_OPTIONS}
        value={values.mode}
        onChange={(mode) => setValue('mode', mode)}
      />
      <View style={styles.amount}>
        <AmountInput
          mode={values.mode}
          value={values.amount}
          unit={project.unit}
          autoFocus={!entry && !initialDraft.amount}
          onChangeText={(text) => setValue('amount', text)}
          onSubmit={submit}
        />
        {failure && !isNoteInvalid ? (
          <FieldError message={failure.message} isCentered />
        ) : (
          <AppText variant="small" color="secondaryText" isCentered>
            {describePreview()}
          </AppText>
        )}
      </View>
      <EntryDateButtons value={values.date} onChange={(date) => setValue('date', date)} />
      <TextField
        label="Note"
        placeholder="Note (optional)"
        value={values.note}
        onChangeText={(text) => setValue('note', text)}
        isInvalid={isNoteInvalid}
        trailing={
          <AppText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {`${formatNumber(countCharacters(values.note))}/${formatNumber(MAX_NOTE_LENGTH)}`}
          </AppText>
        }
      />
      {isNoteInvalid && <FieldError message={failure.message} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  amount: { paddingBottom: SPACE.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  save: { flexGrow: 1 },
});
