import { useEffect, useRef, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard, type LayoutChangeEvent, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { DeleteProjectDialog } from '../../components/overlays/DeleteProjectDialog';
import { Screen, screenStyles } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenOverlay } from '../../contexts/OverlayContext';
import { useActions } from '../../contexts/StoreContext';
import type { ProjectFormValues } from '../../domain/projectForm';
import { useExclusiveCallback } from '../../hooks/useExclusiveCallback';
import { useTrackedProject } from '../../hooks/useTrackedProject';
import type { ScreenProps } from '../../navigation/types';
import { SPACE } from '../../styles/tokens';
import { BasicsSection } from './BasicsSection';
import { LimitSection } from './LimitSection';
import { ReminderSection } from './ReminderSection';
import { SaveBar } from './SaveBar';
import { ScheduleSection } from './ScheduleSection';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';
import { useProjectForm } from './useProjectForm';

const SECTIONS = [
  { Component: BasicsSection, fields: ['name', 'totalAmount', 'unit', 'done'] },
  {
    Component: ScheduleSection,
    fields: ['startDate', 'deadline', 'weeklyOff', 'offDates', 'bufferDays'],
  },
  { Component: LimitSection, fields: ['dailyCap'] },
  { Component: ReminderSection, fields: [] },
];

export function ProjectEditScreen({ navigation, route }: ScreenProps<'ProjectEdit'>) {
  const insets = useSafeAreaInsets();
  const openOverlay = useOpenOverlay();
  const { saveProject } = useActions();
  const { form, projectId, parseValues } = useProjectForm(route.params);
  const tracked = useTrackedProject(projectId);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef<number[]>([]);
  const [saveBarHeight, setSaveBarHeight] = useState(0);
  const [savedId, setSavedId] = useState<string | null>(null);

  const isDeleted = projectId !== null && tracked === undefined;
  useUnsavedChangesGuard(form.formState.isDirty && savedId === null && !isDeleted);
  // Navigation waits for the render in which the guard is off.
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
    else if (savedId !== null && projectId !== null) navigation.goBack();
    else if (savedId !== null) navigation.replace('ProjectDetail', { projectId: savedId });
  }, [isDeleted, savedId, projectId, navigation]);

  async function saveValues(values: ProjectFormValues) {
    const result = await saveProject(values, projectId);
    if (result.ok) setSavedId(result.value.id);
  }

  function scrollToFirstError(errors: FieldErrors<ProjectFormValues>) {
    const index = SECTIONS.findIndex(({ fields }) => fields.some((field) => field in errors));
    scrollView.current?.scrollTo({ y: (sectionOffsets.current[index] ?? 0) - SPACE.lg });
  }

  const submitForm = useExclusiveCallback(async () => {
    Keyboard.dismiss();
    if (savedId === null) await form.handleSubmit(saveValues, scrollToFirstError)();
  });

  return (
    <FormProvider {...form}>
      <Screen
        header={
          <ScreenHeader title={projectId === null ? 'New project' : 'Edit project'} exit="close" />
        }
        footer={
          <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            onLayout={({ nativeEvent }: LayoutChangeEvent) =>
              setSaveBarHeight(nativeEvent.layout.height)
            }
          >
            <SaveBar entries={tracked?.entries} parseValues={parseValues} onSave={submitForm} />
          </KeyboardStickyView>
        }
      >
        <KeyboardAwareScrollView
          ref={scrollView}
          bottomOffset={saveBarHeight + SPACE.lg}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={screenStyles.content}
        >
          {SECTIONS.map(({ Component }, index) => (
            <View
              key={index}
              onLayout={({ nativeEvent }) => {
                sectionOffsets.current[index] = nativeEvent.layout.y;
              }}
            >
              <Component projectId={projectId} />
            </View>
          ))}
          {tracked && (
            <Button
              label="Delete project"
              icon="trash-2"
              tone="danger"
              onPress={() => openOverlay(<DeleteProjectDialog tracked={tracked} />)}
            />
          )}
        </KeyboardAwareScrollView>
      </Screen>
    </FormProvider>
  );
}
