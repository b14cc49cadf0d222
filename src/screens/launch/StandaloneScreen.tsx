import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Backdrop } from '../../components/Backdrop';
import { useAppTheme } from '../../contexts/ThemeContext';

/** The frame of a screen that is shown in place of the navigator. */
export function StandaloneScreen({ children }: PropsWithChildren) {
  const { scheme } = useAppTheme();
  return (
    <View style={styles.fill}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Backdrop />
      <SafeAreaView style={styles.fill}>{children}</SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
