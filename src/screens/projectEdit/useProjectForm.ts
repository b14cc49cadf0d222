import { useEffect, useState } from 'react';
import { type FieldErrors, type FieldPath, useController, useForm } from 'react-hook-form';

import { useAppStore } from '../../contexts/StoreContext';
import { findProject } from '../../domain/appData';
import { PREVIEW_ID } from '../../domain/forms';
import {
  createDuplicateFormValues,
  createEditFormValues,
  createNewFormValues,
  parseProjectForm,
  type ProjectFormResult,
  type ProjectFormValues,
} from '../../domain/projectForm';
import type { StackRoutes } from '../../navigation/types';
import type { AppState } from '../../store/state';
import { toMoment } from '../../utils/localTime';

type EditParams = StackRoutes['ProjectEdit'];

function createInitialValues(params: EditParams, { data, today }: AppState): ProjectFormValues {
  const source = params.mode === 'create' ? undefined : findProject(data, params.projectId);
  if (!source) return createNewFormValues(data, today);
  return params.mode === 'edit'
    ? createEditFormValues(source)
    : createDuplicateFormValues(source.project, data, today);
}

/** The form, validated by the same function that the store saves with. */
export function useProjectForm(params: EditParams) {
  const { state, services } = useAppStore();
  const [defaultValues] = useState(() => createInitialValues(params, state.getState()));
  const projectId = params.mode === 'edit' ? params.projectId : null;

  function parseValues(values: ProjectFormValues): ProjectFormResult {
    const previous = projectId === null ? undefined : findProject(state.getState().data, projectId);
    return parseProjectForm(
      values,
      previous ?? null,
      PREVIEW_ID,
      toMoment(services.clock.getNow()),
    );
  }

  const form = useForm<ProjectFormValues>({
    defaultValues,
    resolver(values) {
      const { failures } = parseValues(values);
      if (failures.length === 0) return { values, errors: {} };
      const errors: FieldErrors<ProjectFormValues> = Object.fromEntries(
        failures.map(({ field, message }) => [field, { type: 'validate', message }]),
      );
      return { values: {}, errors };
    },
  });

  // Several rules span fields, so after a refused save every change revalidates the whole form.
  const { isSubmitted } = form.formState;
  useEffect(() => {
    if (!isSubmitted) return undefined;
    return form.subscribe({ formState: { values: true }, callback: () => void form.trigger() });
  }, [form, isSubmitted]);

  return { form, projectId, parseValues };
}

/** One field of the enclosing project form. */
export function useProjectField<Name extends FieldPath<ProjectFormValues>>(name: Name) {
  const { field, fieldState } = useController<ProjectFormValues, Name>({ name });
  return { ...field, error: fieldState.error?.message };
}
