// The weekdays on which the firm is always closed.
import { closedDaysApi, t } from '@vanward/shared';
import WeekdaysField from '../../../../components/clients/WeekdaysField';
import {
  SaveSheet,
  SelectField,
  useZodForm,
} from '../../../../components/forms';
import {
  ruleOptions,
  useSetClosedDays,
  type ClosedSheetProps,
} from './useSetClosedDays';

const weekSchema = closedDaysApi.set.body.pick({
  weekdays: true,
  weekdayOrders: true,
});

export default function ClosedWeekdaysSheet({
  closed,
  onClose,
}: ClosedSheetProps) {
  const setClosedDays = useSetClosedDays(onClose);
  const saving = useZodForm(
    weekSchema,
    weekSchema.parse(closed),
    (_, changes) => setClosedDays({ ...closed, ...changes })
  );
  const { control } = saving;
  return (
    <SaveSheet
      title={t('Closed every week')}
      width={520}
      saving={saving}
      onClose={onClose}
    >
      <WeekdaysField
        control={control}
        name="weekdays"
        label={t('Closed on')}
        hint={t('A holiday’s orders never move to these days.')}
      />
      <SelectField
        control={control}
        name="weekdayOrders"
        label={t('Standing orders that fall on them')}
        options={ruleOptions()}
      />
    </SaveSheet>
  );
}
