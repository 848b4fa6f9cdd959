// The fields that no other section shows.
import {
  checklistOf,
  formatAmount,
  formatDateTime,
  t,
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
  const fields: (false | null | undefined | [string, string])[] = [
    task.load > 0 && [t('Load'), formatAmount(task.load, loadUnit)],
    weight > 0 && [t('Weight'), formatAmount(weight, weightUnit)],
    skills.length > 0 && [t('Skills needed'), skills.join(', ')],
    task.priority === 'urgent' && [t('Priority'), t('Urgent')],
    !!readyAt && [t('Goods ready from'), formatDateTime(readyAt, timezone)],
    [
      t('Signature'),
      task.signatureRequired ? t('Required') : t('Not required'),
    ],
    task.photoRequired && [t('Photo'), t('Required')],
    task.scanRequired && [t('Scan'), t('Required')],
    checklist && [t('Checklist'), checklist.name],
    [t('Last changed'), formatDateTime(task.updatedAt, timezone)],
  ];

  return (
    <ScreenSection title={t('Details')}>
      <Card rows>
        <DurationRow task={task} />
        {fields
          .filter(field => !!field)
          .map(([title, value], index) => (
            <ListRow key={index} title={title} value={value} />
          ))}
      </Card>
    </ScreenSection>
  );
}
