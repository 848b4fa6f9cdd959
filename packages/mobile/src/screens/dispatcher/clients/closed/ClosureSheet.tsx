// Closes the firm for a day, or several in a row.
import { addDays, closureSchema, dateSchema, t } from '@vanward/shared';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import {
  DateField,
  FieldRow,
  SaveSheet,
  SelectField,
  TextField,
  useZodForm,
} from '../../../../components/forms';
import { useToday } from '../../../../hooks/useNow';
import {
  ruleOptions,
  useSetClosedDays,
  type ClosedSheetProps,
} from './useSetClosedDays';

export default function ClosureSheet({ closed, onClose }: ClosedSheetProps) {
  const today = useToday();
  const setClosedDays = useSetClosedDays(onClose);
  const tomorrow = addDays(today, 1);
  const saving = useZodForm(
    closureSchema,
    { name: '', from: tomorrow, to: tomorrow, orders: 'skip' },
    closure =>
      setClosedDays({
        ...closed,
        closures: [...closed.closures.filter(({ to }) => to >= today), closure],
      })
  );
  const { control, form } = saving;
  const from = useWatch({ control, name: 'from' });
  useEffect(() => {
    if (dateSchema.safeParse(from).success && form.getValues('to') < from)
      form.setValue('to', from);
  }, [form, from]);

  return (
    <SaveSheet title={t('Add closed days')} saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        placeholder={t('Easter Monday')}
        autoComplete="off"
      />
      <FieldRow>
        <DateField control={control} name="from" label={t('First day')} />
        <DateField control={control} name="to" label={t('Last day')} />
      </FieldRow>
      <SelectField
        control={control}
        name="orders"
        label={t('Standing orders on those days')}
        options={ruleOptions()}
      />
    </SaveSheet>
  );
}
