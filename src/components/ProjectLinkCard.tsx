import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../styles/tokens';
import { Card } from './Card';

interface ProjectLinkCardProps extends PropsWithChildren {
  projectId: string;
  /** What a screen reader says for `heading`. */
  label: string;
  heading: ReactNode;
  /** Shown above `heading`. */
  overline?: ReactNode;
  gap: number;
}

/**
 * A card that opens a project's Detail wherever it is tapped. Screen readers get `heading` as that
 * button, so that the card's other buttons stay reachable.
 */
export function ProjectLinkCard({
  projectId,
  label,
  heading,
  overline,
  gap,
  children,
}: ProjectLinkCardProps) {
  const navigation = useNavigation();
  const openDetail = () => navigation.navigate('ProjectDetail', { projectId });
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openDetail} style={getPressedStyle}>
      <Card style={[styles.card, { gap }]}>
        {overline}
        <Pressable
          role="button"
          aria-label={label}
          onPress={openDetail}
          style={(state) => [styles.heading, getPressedStyle(state)]}
        >
          {heading}
        </Pressable>
        {children}
      </Card>
    </Pressable>
  );
}

function getPressedStyle({ pressed }: { pressed: boolean }) {
  return pressed && styles.pressed;
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 14 },
  heading: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  pressed: { opacity: 0.7 },
});
