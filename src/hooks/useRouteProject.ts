import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { TrackedProject } from '../domain/appData';
import { useLastDefined } from './useLastDefined';
import { useTrackedProject } from './useTrackedProject';

/**
 * The project that a screen is about. Once it is deleted the screen closes, and until then this
 * returns the project's last state so that the closing screen is not blank.
 */
export function useRouteProject(projectId: string): TrackedProject | undefined {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const tracked = useTrackedProject(projectId);

  const isDeleted = tracked === undefined;
  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);
  return useLastDefined(tracked);
}
