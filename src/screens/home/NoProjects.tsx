import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { useAppState } from '../../contexts/StoreContext';
import { SPACE } from '../../styles/tokens';

export function NoProjects({ onCreate }: { onCreate(): void }) {
  const isFirstProject = useAppState((state) => state.data.projects.length === 0);
  return (
    <EmptyState
      icon="flag"
      title={isFirstProject ? 'How much should\nyou do today?' : 'Nothing is due'}
      message={
        isFirstProject
          ? 'Add a deadline and an amount of work. Countback turns it into one number a day.'
          : 'All your projects are completed or archived. Add the next deadline when it comes.'
      }
    >
      <Button
        label={isFirstProject ? 'Create your first project' : 'Create a project'}
        icon="plus"
        tone="primary"
        size="large"
        onPress={onCreate}
      />
      <View style={styles.privacy}>
        <Icon name="lock" size={13} color="secondaryText" />
        <AppText variant="caption" color="secondaryText">
          No account. Everything stays on this phone.
        </AppText>
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  privacy: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
});
