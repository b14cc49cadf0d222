import { useForm, useWatch } from 'react-hook-form';

import { useActions, useServices, useToday } from '../../contexts/StoreContext';
import type { TrackedProject } from '../../domain/appData';
import type { EntryDraft } from '../../domain/entries';
import {
  createEntryFormValues,
  type EntryFormValues,
  previewEntryForm,
} from '../../domain/entryForm';
import type { Plan } from '../../domain/plan';
import type { Result } from '../../domain/result';
import type { ProgressEntry } from '../../domain/schemas';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import type { SaveAndClose } from '../../hooks/useSheetProject';
import { toMoment } from '../../utils/localTime';

interface EntryFormOptions {
  tracked: TrackedProject;
  entry: ProgressEntry | null;
  initialDraft: Partial<EntryDraft>;
  saveAndClose: SaveAndClose;
  onSaved(result: Result<Plan>): void;
}

export function useEntryForm({
  tracked,
  entry,
  initialDraft,
  saveAndClose,
  onSaved,
}: EntryFormOptions) {
  const { clock } = useServices();
  const { logEntry, editEntry, rememberEntryMode } = useActions();
  const today = useToday();
  const form = useForm<EntryFormValues>({
    defaultValues: createEntryFormValues(tracked, entry ?? initialDraft, today),
  });
  const values = useWatch({
    control: form.control,
    compute: (current: EntryFormValues) => current,
  });
  const preview = previewEntryForm(tracked, entry, values, toMoment(clock.getNow()));

  const submit = useExclusiveCallback(
    form.handleSubmit(async () => {
      if (!preview.ok) return;
      const { draft } = preview.value;
      const result = await saveAndClose(() =>
        entry ? editEntry(entry, draft) : logEntry(tracked.project.id, draft),
      );
      if (!result.ok) return;
      onSaved(result);
      if (!entry && values.mode !== 'subtract')
        await rememberEntryMode(tracked.project.id, values.mode);
    }),
  );

  function setValue<Field extends keyof EntryFormValues>(
    field: Field,
    value: EntryFormValues[Field],
  ) {
    form.setValues({ [field]: value }, { shouldDirty: true });
  }

  const { isSubmitted, dirtyFields } = form.formState;
  return {
    values,
    setValue,
    submit,
    preview: preview.ok ? preview.value : null,
    // An empty amount is not an error until the user tries to save it.
    failure: !preview.ok && (isSubmitted || values.amount !== '') ? preview : null,
    hasTypedText: Boolean(dirtyFields.amount || dirtyFields.note),
  };
}
