// The fields that no other section shows.
import {
  formatCount,
  formatDateTime,
  formatDuration,
  NO_DATA,
  type Task,
} from '@vanward/shared';
import ScreenSection from '../../../components/layout/ScreenSection';
import { Card, ListRow } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';

interface FieldsSectionProps {
  task: Task;
}

export default function FieldsSection({ task }: FieldsSectionProps) {
  const fields = {
    Reference: task.reference,
    'Duration estimate': formatDuration(task.durationMin * 60),
    Load: task.load > 0 ? formatCount(task.load) : null,
    Signature: task.signatureRequired ? 'Required' : 'Not required',
    'Last changed': formatDateTime(task.updatedAt, useOrganisation().timezone),
  };

  return (
    <ScreenSection title="Details">
      <Card rows>
        {Object.entries(fields).map(([title, value]) => (
          <ListRow key={title} title={title} value={value ?? NO_DATA} />
        ))}
      </Card>
    </ScreenSection>
  );
}
