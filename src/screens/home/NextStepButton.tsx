import { Button, type ButtonProps } from '../../components/Button';
import { useActions } from '../../contexts/StoreContext';
import type { Plan } from '../../domain/plan';
import type { Project } from '../../domain/schemas';
import { useNewDeadlineSheet } from '../../hooks/useNewDeadlineSheet';

interface NextStepButtonProps extends Pick<ButtonProps, 'style'> {
  project: Project;
  plan: Plan;
}

/** Completes a finished project, or gives an overdue one a new deadline. */
export function NextStepButton({ project: { id, name }, plan, style }: NextStepButtonProps) {
  const openDeadlineSheet = useNewDeadlineSheet(id);
  const { setProjectStatus } = useActions();
  if (plan.risk === 'done') {
    return (
      <Button
        label="Mark complete"
        aria-label={`Mark complete, ${name}`}
        icon="check-circle"
        tone="success"
        size="small"
        style={style}
        onPress={() => setProjectStatus(id, 'completed')}
      />
    );
  }
  if (plan.risk !== 'overdue') return null;
  return (
    <Button
      label="Set a new deadline"
      aria-label={`Set a new deadline, ${name}`}
      icon="flag"
      tone="danger"
      size="small"
      style={style}
      onPress={openDeadlineSheet}
    />
  );
}
