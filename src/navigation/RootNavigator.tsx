import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppTheme } from '../contexts/ThemeContext';
import { InactiveProjectsScreen } from '../screens/inactiveProjects/InactiveProjectsScreen';
import { PlanCalendarScreen } from '../screens/planCalendar/PlanCalendarScreen';
import { ProjectDetailScreen } from '../screens/projectDetail/ProjectDetailScreen';
import { ProjectEditScreen } from '../screens/projectEdit/ProjectEditScreen';
import { TabNavigator } from './TabNavigator';
import type { StackRoutes } from './types';
import { useExternalNavigation } from './useExternalNavigation';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator() {
  const { colors, scheme, isRightToLeft } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const handleReady = useExternalNavigation(navigation);

  const theme = useMemo(() => {
    const { accent: primary, background, surface: card, text, border } = colors;
    return {
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, primary, background, card, text, border },
    };
  }, [colors, scheme]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      onReady={handleReady}
    >
      <Stack.Navigator
        screenOptions={{
          title: 'Countback',
          headerShown: false,
          animation: isMotionReduced ? 'none' : 'slide_from_right',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
        <Stack.Screen name="ProjectEdit" component={ProjectEditScreen} />
        <Stack.Screen name="PlanCalendar" component={PlanCalendarScreen} />
        <Stack.Screen name="InactiveProjects" component={InactiveProjectsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
