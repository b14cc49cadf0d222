import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface SectionHeadingProps {
  title: string;
  icon?: IconName;
}

export function SectionHeading({ title, icon }: SectionHeadingProps) {
  return (
    <View style={styles.heading}>
      {icon && <Icon name={icon} size={16} color="secondaryText" />}
      <AppText
        role="heading"
        variant="small"
        weight="semibold"
        color="secondaryText"
        style={styles.title}
      >
        {title}
      </AppText>
    </View>
  );
}

export function Section({ title, icon, children, ...props }: SectionHeadingProps & ViewProps) {
  return (
    <View {...props}>
      <SectionHeading title={title} icon={icon} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
  title: { fontSize: 13, letterSpacing: 0.5, textTransform: 'uppercase' },
});
