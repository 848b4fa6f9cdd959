// Makes each task, or its pair, the first of a standing order.
import {
  DAYS_AHEAD,
  standingOrderApi,
  t,
  weekdayNumber,
  type Recurrence,
  type Task,
} from '@vanward/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { isEqual } from '../../../helpers/differences';
import { createOnce } from '../../../services/createOnce';
import { describeRhythm } from '../../clients/orderWords';
import RecurrenceFields from '../../clients/RecurrenceFields';
import {
  recurrenceValues,
  recurrenceValuesSchema,
} from '../../clients/recurrenceValues';
import { useClientWrites } from '../../clients/useClientWrites';
import { SaveSheet, useZodForm } from '../../forms';
import { AppText, useToast } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { firstTitle, forTasks } from '../taskWords';

type Repetition = Omit<Recurrence, 'pauses'>;

/** One for each task or pair. They keep their ids, so a second try makes only those that are missing. */
function ordersFor(tasks: readonly Task[]) {
  const pickupIds = new Set(tasks.map(task => task.pickupId));
  return tasks
    .filter(task => !pickupIds.has(task.id))
    .map(task => ({ task, id: uuid(), create: createOnce<Repetition>() }));
}

export default function RepeatSheet({ tasks, onClose }: TaskSheetProps) {
  const write = useClientWrites();
  const toast = useToast();
  const [orders] = useState(() => ordersFor(tasks));
  const jobs = orders.map(order => order.task);
  const { date } = jobs[0]!;

  async function repeat(
    { task, id, create }: (typeof orders)[number],
    recurrence: Repetition
  ) {
    const { created, edits } = await create(recurrence, first =>
      write(standingOrderApi.repeatTask, {
        params: { id: task.id },
        body: { ...first, id },
      })
    );
    if (!isEqual(edits, {}))
      await write(standingOrderApi.update, {
        params: { id },
        body: { ...edits, version: created.version },
      });
  }

  const saving = useZodForm(
    recurrenceValuesSchema,
    recurrenceValues(date, { weekdays: [weekdayNumber(date)] }),
    async recurrence => {
      for (const order of orders) await repeat(order, recurrence);
      toast({
        message: t(
          '{count, plural, =1 {“{task}” now repeats} other {# tasks now repeat}}',
          { count: jobs.length, task: firstTitle(jobs) }
        ),
        detail: describeRhythm(recurrence),
      });
      onClose();
    }
  );
  return (
    <SaveSheet
      title={t('Repeat', { context: 'verb' })}
      subtitle={forTasks(jobs)}
      width={520}
      saving={saving}
      saveLabel={t('Repeat', { context: 'verb' })}
      onClose={onClose}
    >
      <RecurrenceFields control={saving.control} />
      <AppText variant="detail" tone="neutral">
        {t(
          'Its tasks are made {days, number} days ahead, both halves for a pair. Change, pause or end it under its client in Clients.',
          { days: DAYS_AHEAD }
        )}
      </AppText>
    </SaveSheet>
  );
}
