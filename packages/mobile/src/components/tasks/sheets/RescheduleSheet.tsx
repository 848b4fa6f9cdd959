// Chooses another day or time for a task.
import { clockTimeSchema, dateSchema, minuteOfClock, t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { anchorOf, clockTimeAt } from '../../../helpers/taskWindow';
import { useOrganisation } from '../../../hooks/useMembership';
import {
  DateField,
  FieldRow,
  SaveSheet,
  TimeField,
  useZodForm,
} from '../../forms';
import { AppText, Banner } from '../../ui';
import type { TaskSheetProps } from '../taskActions';
import { forTasks } from '../taskWords';
import { useReschedule } from '../useReschedule';

const schema = z.object({ date: dateSchema, time: clockTimeSchema.nullable() });

export default function RescheduleSheet({
  tasks: [task],
  onClose,
}: TaskSheetProps) {
  const { describe, reschedule } = useReschedule();
  const anchor = anchorOf(task, useOrganisation().timezone);
  const saved = {
    date: task.date,
    time: anchor === null ? null : clockTimeAt(anchor),
  };
  const placementOf = ({ date, time }: typeof saved) => ({
    driverId: task.driverId,
    date,
    minute: time && time !== saved.time ? minuteOfClock(time) : null,
  });

  const { control, ...saving } = useZodForm(schema, saved, values => {
    onClose();
    void reschedule(task, placementOf(values));
  });
  const chosen = schema.safeParse(useWatch({ control })).data;

  return (
    <SaveSheet
      title={t('Change day or time')}
      subtitle={forTasks([task])}
      saveLabel={t('Move', { context: 'verb' })}
      saving={saving}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="date" label={t('Date')} />
        <TimeField
          control={control}
          name="time"
          label={
            task.windowEnd && !task.windowStart
              ? t('Window until')
              : t('Window from')
          }
        />
      </FieldRow>
      {chosen && (
        <AppText tone="neutral">{describe(task, placementOf(chosen))}</AppText>
      )}
      {!!task.standingOrderId && (
        <Banner
          tone="info"
          message={t('This changes this day only')}
          detail={t(
            'To change its standing order too, edit the task and choose From now on.'
          )}
        />
      )}
    </SaveSheet>
  );
}
