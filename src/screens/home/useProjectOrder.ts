import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useAppStore } from '../../contexts/StoreContext';
import { sortActiveProjects } from '../../domain/projects';
import type { AppState } from '../../store/state';

interface ProjectOrder {
  focusId: string | null;
  otherIds: string[];
}

function computeOrder({ data, today }: AppState): ProjectOrder {
  const projects = sortActiveProjects(data, today).map(({ project }) => project);
  return {
    focusId: projects.find(({ isFocus }) => isFocus)?.id ?? null,
    otherIds: projects.filter(({ isFocus }) => !isFocus).map(({ id }) => id),
  };
}

function haveSameProjects(first: AppState, second: AppState): boolean {
  const { projects } = first.data;
  return (
    projects.length === second.data.projects.length &&
    projects.every(({ project }, index) => project === second.data.projects[index]?.project)
  );
}

/**
 * The order of Home's cards. Logging can change a project's risk, but the cards are sorted again
 * only when a project is edited, the day changes or the user returns, never between two taps.
 */
export function useProjectOrder(): ProjectOrder {
  const { state } = useAppStore();
  const navigation = useNavigation();
  const [order, setOrder] = useState(() => computeOrder(state.getState()));

  useEffect(() => {
    function updateOrder() {
      const next = computeOrder(state.getState());
      setOrder((current) =>
        current.focusId === next.focusId && shallow(current.otherIds, next.otherIds)
          ? current
          : next,
      );
    }
    const removeFocusListener = navigation.addListener('focus', updateOrder);
    const unsubscribe = state.subscribe((current, previous) => {
      if (current.today !== previous.today || !haveSameProjects(current, previous)) updateOrder();
    });
    return () => {
      removeFocusListener();
      unsubscribe();
    };
  }, [state, navigation]);

  return order;
}
