import { CompletionDialog } from '../components/overlays/CompletionDialog';
import { useOpenOverlay } from '../contexts/OverlayContext';
import type { Plan } from '../domain/plan';
import type { Result } from '../domain/result';
import type { Project } from '../domain/schemas';

/** Returns a function that offers to complete `project` if a log left nothing remaining. */
export function useCompletionOffer(project: Project): (result: Result<Plan>) => void {
  const openOverlay = useOpenOverlay();
  return (result) => {
    if (result.ok && result.value.remaining === 0 && project.status === 'active') {
      openOverlay(<CompletionDialog project={project} />);
    }
  };
}
