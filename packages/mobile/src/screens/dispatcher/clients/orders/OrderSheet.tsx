// Adds a standing order, or changes one from now on.
import {
  standingOrderApi,
  t,
  WEEKDAYS,
  type Client,
  type StandingOrder,
} from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import {
  formatWeekdays,
  inWeekOrder,
} from '../../../../components/clients/orderWords';
import RecurrenceFields from '../../../../components/clients/RecurrenceFields';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import {
  NumberField,
  SaveSheet,
  SelectField,
  TextField,
  useZodForm,
} from '../../../../components/forms';
import { Banner, Divider, SwitchRow } from '../../../../components/ui';
import { typeOptions } from '../../../../helpers/words/taskTypes';
import { useToday } from '../../../../hooks/useNow';
import { createOnce } from '../../../../services/createOnce';
import DayTermsFields from './DayTermsFields';
import {
  mergeWeekdays,
  orderFormSchema,
  orderValues,
  type CheckedOrder,
} from './orderForm';
import { useChangeOrder } from '../../../../components/clients/useChangeOrder';

interface OrderSheetProps {
  client: Client;
  order?: StandingOrder;
  onClose: () => void;
}

export default function OrderSheet({
  client,
  order,
  onClose,
}: OrderSheetProps) {
  const write = useClientWrites();
  const changeOrder = useChangeOrder(onClose);
  const [id] = useState(() => uuid());
  const [createOrder] = useState(() => createOnce<CheckedOrder>());
  const present = orderValues(client, useToday(), order);
  const [opened] = useState(present);

  async function add(values: CheckedOrder) {
    const { created, edits } = await createOrder(values, terms =>
      write(standingOrderApi.create, {
        body: { ...terms, id, clientId: client.id },
      })
    );
    await changeOrder(created, edits);
  }

  const saving = useZodForm(orderFormSchema, opened, (values, changes) =>
    order
      ? changeOrder(order, mergeWeekdays(changes, opened, present))
      : add(values)
  );
  const { control, form } = saving;
  const [weekdays, kind, differs] = useWatch({
    control,
    name: ['weekdays', 'rhythm.kind', 'differs'],
  });
  const hasWeekdays = kind !== 'month_day' && (differs || weekdays.length > 1);
  const { openingHours } = client;
  const closedDays = weekdays.filter(
    day =>
      kind !== 'month_day' &&
      openingHours &&
      !order?.outsideHours &&
      !openingHours[WEEKDAYS[day - 1]!]?.length
  );

  const handleDiffers = (on: boolean) => {
    if (on && !form.formState.defaultValues?.differs)
      form.setValue(
        'days',
        WEEKDAYS.map(() => ({ ...form.getValues('usual') }))
      );
    form.setValue('differs', on, { shouldDirty: true });
  };
  return (
    <SaveSheet
      title={order ? t('Edit standing order') : t('New standing order')}
      subtitle={
        order
          ? t('From now on. For one day only, edit that day’s task.')
          : client.name
      }
      width={560}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="title"
        label={t('Title')}
        autoComplete="off"
      />
      {!order?.pickup && (
        <SelectField
          pills
          control={control}
          name="type"
          label={t('Type')}
          options={typeOptions()}
        />
      )}
      <RecurrenceFields control={control} pauses={order?.pauses} />
      {closedDays.length > 0 && (
        <Banner
          tone="progress"
          message={t('This client is closed on {weekdays}', {
            weekdays: formatWeekdays(closedDays),
          })}
        />
      )}
      <Divider />
      {hasWeekdays && (
        <SwitchRow
          flush
          label={t('A window and load for each weekday')}
          value={differs}
          onChange={handleDiffers}
        />
      )}
      {hasWeekdays && differs ? (
        inWeekOrder(weekdays).map(weekday => (
          <DayTermsFields key={weekday} control={control} weekday={weekday} />
        ))
      ) : (
        <DayTermsFields control={control} />
      )}
      <NumberField
        control={control}
        name="durationMin"
        label={t('Duration')}
        unit={t('min')}
        placeholder={t('The client’s usual', { context: 'duration' })}
      />
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('Notes')}
        hint={t(
          'For items, skills, proof and the rest, edit one of its tasks and choose “From now on”.'
        )}
      />
    </SaveSheet>
  );
}
