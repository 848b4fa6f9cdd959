// The fields that no other section shows.
import {
  checklistOf,
  formatAmount,
  formatDateTime,
  NO_DATA,
  type Task,
} from '@vanward/shared';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import DurationRow from './DurationRow';

interface FieldsSectionProps {
  task: Task;
}

export default function FieldsSection({ task }: FieldsSectionProps) {
  const { timezone, loadUnit, weightUnit, checklists } = useOrganisation();
  const checklist = checklistOf(task, checklists);
  const { weight, skills, readyAt } = task;
  const fields = {
    Reference: task.reference,
    Load: task.load > 0 ? formatAmount(task.load, loadUnit) : null,
    ...(weight > 0 && { Weight: formatAmount(weight, weightUnit) }),
    ...(skills.length > 0 && { 'Skills needed': skills.join(', ') }),
    ...(task.priority === 'urgent' && { Priority: 'Urgent' }),
    ...(readyAt && { 'Goods ready from': formatDateTime(readyAt, timezone) }),
    Signature: task.signatureRequired ? 'Required' : 'Not required',
    ...(task.photoRequired && { Photo: 'Required' }),
    ...(task.scanRequired && { Scan: 'Required' }),
    ...(checklist && { Checklist: checklist.name }),
    'Last changed': formatDateTime(task.updatedAt, timezone),
  };

  return (
    <ScreenSection title="Details">
      <Card rows>
        <DurationRow task={task} />
        {Object.entries(fields).map(([title, value]) => (
          <ListRow key={title} title={title} value={value ?? NO_DATA} />
        ))}
      </Card>
    </ScreenSection>
  );
}
