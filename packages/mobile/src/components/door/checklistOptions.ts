// The firm's checklists as a choice.
import { t, type Checklist } from '@vanward/shared';

export const checklistOptions = (checklists: Checklist[]) => [
  { value: null, label: t('No checklist') },
  ...checklists.map(({ id, name }) => ({ value: id, label: name })),
];
