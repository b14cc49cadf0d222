import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { DiscardDialog } from '../../components/overlays/DiscardDialog';
import { useOpenOverlay } from '../../contexts/OverlayContext';

/** Asks before the screen is left while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    openOverlay(<DiscardDialog onDiscard={() => navigation.dispatch(data.action)} />);
  });
}
