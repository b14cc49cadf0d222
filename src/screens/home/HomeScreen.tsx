import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { RowEntrance, useAddedKey } from '../../components/RowEntrance';
import { Screen } from '../../components/Screen';
import { SectionHeading } from '../../components/Section';
import { useAppTheme } from '../../contexts/ThemeContext';
import { formatNumber } from '../../domain/format';
import { RADIUS, SPACE } from '../../styles/tokens';
import { FocusCard } from './FocusCard';
import { NoProjects } from './NoProjects';
import { ProjectCard } from './ProjectCard';
import { TodayHeader } from './TodayHeader';
import { useProjectOrder } from './useProjectOrder';

const ADD_BUTTON_SIZE = 64;

export function HomeScreen() {
  const navigation = useNavigation();
  const { colors, scheme } = useAppTheme();
  const { focusId, otherIds } = useProjectOrder();
  const addedId = useAddedKey(otherIds);
  const isEmpty = focusId === null && otherIds.length === 0;
  const openNewProject = () => navigation.navigate('ProjectEdit', { mode: 'create' });

  return (
    <Screen
      header={<TodayHeader />}
      statusBarStyle={scheme === 'dark' ? 'light' : 'dark'}
      isToastOverHeader
      toastInset={isEmpty ? 0 : ADD_BUTTON_SIZE + SPACE.md}
    >
      {isEmpty ? (
        <NoProjects onCreate={openNewProject} />
      ) : (
        <>
          <FlashList
            data={otherIds}
            keyExtractor={(projectId) => projectId}
            extraData={addedId}
            renderItem={({ item }) => (
              <RowEntrance isAdded={item === addedId} style={styles.item}>
                <ProjectCard projectId={item} />
              </RowEntrance>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.list}
            ListHeaderComponent={
              <View style={styles.listHeader}>
                {focusId === null ? (
                  <Notice tone="accent" icon="target">
                    Open a project and make it your focus.
                  </Notice>
                ) : (
                  <FocusCard projectId={focusId} />
                )}
                {otherIds.length > 0 && (
                  <SectionHeading
                    icon="layers"
                    title={`Projects (${formatNumber(otherIds.length)})`}
                  />
                )}
              </View>
            }
          />
          <IconButton
            icon="plus"
            label="New project"
            iconSize={30}
            color="onAccent"
            background="accent"
            style={[styles.addButton, { boxShadow: `0 4px 14px ${colors.raisedShadow}` }]}
            onPress={openNewProject}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: SPACE.md, paddingBottom: ADD_BUTTON_SIZE + SPACE.xl },
  listHeader: { gap: SPACE.md, paddingHorizontal: SPACE.lg },
  item: { paddingHorizontal: SPACE.lg, paddingBottom: 10 },
  addButton: {
    position: 'absolute',
    end: SPACE.lg,
    bottom: SPACE.lg,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.sheet,
  },
});
