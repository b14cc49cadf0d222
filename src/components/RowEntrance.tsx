import { type PropsWithChildren, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';

/** The key that the last change added to a list; null if it added none, or a whole page of them. */
export function useAddedKey(keys: readonly string[]): string | null {
  const [known, setKnown] = useState({ keys, addedKey: null as string | null });
  if (shallow(known.keys, keys)) return known.addedKey;
  const knownKeys = new Set(known.keys);
  const [firstKey = null, ...otherKeys] = keys.filter((key) => !knownKeys.has(key));
  const addedKey = otherKeys.length === 0 ? firstKey : null;
  setKnown({ keys, addedKey });
  return addedKey;
}

interface RowEntranceProps extends PropsWithChildren {
  isAdded: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Animates a row that was just added to a FlashList, whose reused cells do not mount again. */
export function RowEntrance({ isAdded, style, children }: RowEntranceProps) {
  return (
    <Animated.View key={String(isAdded)} entering={isAdded ? FadeInDown : undefined} style={style}>
      {children}
    </Animated.View>
  );
}
