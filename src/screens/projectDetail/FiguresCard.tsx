import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { useToday } from '../../contexts/StoreContext';
import { formatCount, formatDate, formatNumber, formatSignedNumber } from '../../domain/format';
import type { Plan } from '../../domain/plan';
import type { Project } from '../../domain/schemas';
import { createPaceFigure, type Figure, FigureGrid } from './FigureGrid';

function listFigures(project: Project, plan: Plan): Figure[] {
  const remaining = {
    label: 'Remaining',
    value: formatNumber(plan.remaining),
    suffix: project.unit,
  };
  const actualPace = createPaceFigure('Actual pace', plan.actualPace);
  // Targets and catch-up mean nothing once the deadline has passed or the work is done.
  if (plan.risk === 'overdue' || plan.risk === 'done') {
    return [
      remaining,
      { label: 'Done', value: formatNumber(plan.done), suffix: project.unit },
      actualPace,
    ];
  }
  return [
    remaining,
    { label: 'Workdays left', value: formatNumber(plan.workdaysLeft) },
    createPaceFigure('Daily target', plan.requiredPace),
    createPaceFigure('Baseline pace', plan.baselinePace),
    actualPace,
    plan.catchUpExtra > 0
      ? createPaceFigure('Catch-up', plan.catchUpExtra, formatSignedNumber)
      : { label: 'Catch-up', value: 'None' },
  ];
}

export function FiguresCard({ project, plan }: { project: Project; plan: Plan }) {
  const today = useToday();
  const terms = [
    project.dailyCap === null ? 'No daily limit' : `Daily limit ${formatNumber(project.dailyCap)}`,
    `Deadline ${formatDate(project.deadline, 'short', today)}`,
    project.bufferDays > 0 && formatCount(project.bufferDays, 'buffer day'),
  ];
  return (
    <Card>
      <FigureGrid figures={listFigures(project, plan)} />
      <Divider />
      <AppText variant="small" color="secondaryText">
        {terms.filter(Boolean).join(' · ')}
      </AppText>
    </Card>
  );
}
