import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../hooks/useLayoutSize';
import { SPACE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  /** An icon name, or a drawn icon. Omitted with large text, which needs the width. */
  icon?: IconName | React.JSX.Element;
  isDestructive?: boolean;
  /** The control or value at the end of the row. */
  children?: ReactNode;
}

export function ListRow({ title, subtitle, icon, isDestructive, children }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const leading =
    typeof icon === 'string' ? (
      <IconTile name={icon} tone={isDestructive ? 'danger' : 'accent'} />
    ) : (
      icon
    );
  return (
    <View style={styles.row}>
      {!isLargeText && leading}
      <View style={styles.body}>
        <View style={[styles.text, isLargeText && styles.largeText]}>
          <AppText weight="medium" color={isDestructive ? 'danger' : 'text'}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="small" color="secondaryText">
              {subtitle}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}

interface LinkRowProps
  extends Omit<ListRowProps, 'children'>, Pick<TouchableProps, 'onPress' | 'role'> {
  value?: string;
}

/** A row that opens something. */
export function LinkRow({ value, onPress, role, ...rowProps }: LinkRowProps) {
  return (
    <Touchable role={role} onPress={onPress}>
      <ListRow {...rowProps}>
        <View style={styles.value}>
          {value !== undefined && (
            <AppText variant="small" color="secondaryText">
              {value}
            </AppText>
          )}
          <Icon name={role === 'link' ? 'external-link' : 'chevron-right'} color="secondaryText" />
        </View>
      </ListRow>
    </Touchable>
  );
}

interface ActionRowProps extends Omit<ListRowProps, 'children'>, Pick<TouchableProps, 'onPress'> {
  actionLabel: string;
}

/** A row that acts at once. */
export function ActionRow({ actionLabel, onPress, ...rowProps }: ActionRowProps) {
  return (
    <Touchable onPress={onPress}>
      <ListRow {...rowProps}>
        <AppText variant="small" weight="semibold" color="accent">
          {actionLabel}
        </AppText>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingVertical: 6,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingVertical: SPACE.xs },
  largeText: { flexBasis: 170 },
  value: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
