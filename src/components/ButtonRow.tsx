import { StyleSheet, View } from 'react-native';

import { SPACE } from '../styles/tokens';
import { Button, type ButtonProps } from './Button';

/** Buttons that share a row and wrap when their labels need the room. */
export function ButtonRow({ buttons }: { buttons: readonly (ButtonProps | false)[] }) {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button, index) => button && <Button key={index} {...button} style={styles.button} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  button: { flexGrow: 1 },
});
