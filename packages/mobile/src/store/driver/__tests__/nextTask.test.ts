// Which stop comes next once a pickup has been missed.
import { expect, test } from 'vitest';
import { nextTask } from '../nextTask';

const date = '2027-01-11';
const stop = (id, state, fields = {}) => ({
  id,
  state,
  date,
  flags: [],
  pickupId: null,
  ...fields,
});

test.each([
  ['completed', 'assigned', 'assigned', 'drop'],
  ['failed', 'assigned', 'assigned', 'other'],
  ['cancelled', 'assigned', 'assigned', 'other'],
  ['failed', 'en_route', 'assigned', 'drop'],
  ['failed', 'assigned', 'completed', 'drop'],
])(
  'with a pickup %s, its drop %s and another stop %s, next is the %s',
  (pickup, drop, other, next) => {
    const tasks = [
      stop('pickup', pickup),
      stop('drop', drop, { pickupId: 'pickup' }),
      stop('other', other),
    ];
    expect(nextTask(tasks, date).id).toBe(next);
  }
);

test('a drop also waits when another driver missed its pickup', () => {
  const drop = stop('drop', 'assigned', {
    pickupId: 'elsewhere',
    flags: ['pickup_missed'],
  });
  expect(nextTask([drop, stop('other', 'assigned')], date).id).toBe('other');
});
