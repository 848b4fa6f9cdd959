import { expect, test } from 'vitest';
import { changedFields } from '../../../../../helpers/differences';
import { mergeWeekdays, orderFormSchema, orderValues } from '../orderForm';

const withLoads = (loads: Record<number, number>) =>
  orderValues({ name: 'Inn' } as any, '2027-01-11', {
    weekdays: Object.keys(loads).map(Number),
    byWeekday: Object.fromEntries(
      Object.entries(loads).map(([day, load]) => [day, { load }])
    ),
  } as any);

test('two people’s changes to different weekdays of an order both stand', () => {
  const opened = withLoads({ 1: 10, 2: 10, 3: 10 });
  const typed = withLoads({ 1: 20, 2: 10 });
  const theirs = withLoads({ 1: 10, 2: 30, 3: 10, 5: 5 });
  const changes = changedFields(
    orderFormSchema.parse(opened),
    orderFormSchema.parse(typed)
  );

  const { weekdays, byWeekday } = orderFormSchema.parse(
    withLoads({ 1: 20, 2: 30, 5: 5 })
  );
  expect(mergeWeekdays(changes, opened, theirs)).toEqual({
    weekdays,
    byWeekday,
  });
});
