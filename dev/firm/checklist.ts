// What the sample firm asks at a service stop. Its ids are fixed, so that simulated drivers know it after a restart.
import type { Answer, Checklist } from '@vanward/shared';

const TESTED = {
  id: '5a3f0c1e-0000-4000-8000-000000000001',
  label: 'Tested with the client',
};
const CONDITION = {
  id: '5a3f0c1e-0000-4000-8000-000000000002',
  label: 'Condition',
};

export const CHECKLIST: Checklist = {
  id: '5a3f0c1e-0000-4000-8000-000000000000',
  name: 'Service visit',
  questions: [
    { ...TESTED, kind: 'tick', required: true },
    {
      ...CONDITION,
      kind: 'choice',
      required: false,
      choices: ['Good', 'Worn', 'Needs replacing'],
    },
  ],
};

export const ANSWERS: Answer[] = [
  { ...TESTED, value: true },
  { ...CONDITION, value: 'Good' },
];
