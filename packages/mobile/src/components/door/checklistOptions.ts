// The firm's checklists as a choice.
import type { Checklist } from '@vanward/shared';

export const checklistOptions = (checklists: Checklist[]) => [
  { value: null, label: 'No checklist' },
  ...checklists.map(({ id, name }) => ({ value: id, label: name })),
];
