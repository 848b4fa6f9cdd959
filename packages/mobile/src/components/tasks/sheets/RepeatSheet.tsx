// Makes a task, or its pair, the first of a standing order.
import {
  DAYS_AHEAD,
  standingOrderApi,
  t,
  weekdayNumber,
  type Recurrence,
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
import { shortTitle } from '../taskWords';

export default function RepeatSheet({
  tasks: [task],
  onClose,
}: TaskSheetProps) {
  const write = useClientWrites();
  const toast = useToast();
  const [id] = useState(() => uuid());
  const [createOrder] = useState(() =>
    createOnce<Omit<Recurrence, 'pauses'>>()
  );
  const saving = useZodForm(
    recurrenceValuesSchema,
    recurrenceValues(task.date, { weekdays: [weekdayNumber(task.date)] }),
    async recurrence => {
      const { created, edits } = await createOrder(recurrence, first =>
        write(standingOrderApi.repeatTask, {
          params: { id: task.id },
          body: { ...first, id },
        })
      );
      const order = isEqual(edits, {})
        ? created
        : await write(standingOrderApi.update, {
            params: { id },
            body: { ...edits, version: created.version },
          });
      toast({
        message: t('“{task}” now repeats', { task: shortTitle(task) }),
        detail: describeRhythm(order),
      });
      onClose();
    }
  );
  return (
    <SaveSheet
      title={t('Repeat', { context: 'verb' })}
      subtitle={task.title}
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
