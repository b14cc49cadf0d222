import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { COMPACT_FONT_SCALE } from '../styles/tokens';
import type { TabRoutes } from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 60;
const TABS = [
  { name: 'Home', title: 'Today', icon: 'sun', component: HomeScreen },
  { name: 'History', title: 'History', icon: 'clock', component: HistoryScreen },
  { name: 'Settings', title: 'Settings', icon: 'settings', component: SettingsScreen },
] as const;

export function TabNavigator() {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={23} color={focused ? 'accent' : 'secondaryText'} />
            ),
            tabBarLabel: ({ focused }) => (
              <AppText
                variant="caption"
                weight="semibold"
                color={focused ? 'accent' : 'secondaryText'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {title}
              </AppText>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0 },
});
