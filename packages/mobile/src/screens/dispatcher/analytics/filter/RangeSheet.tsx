// Chooses a first and a last day.
import {
  analyticsFilterSchema,
  t,
  type AnalyticsFilter,
} from '@vanward/shared';
import {
  DateField,
  FieldRow,
  SaveSheet,
  useZodForm,
} from '../../../../components/forms';

interface RangeSheetProps {
  filter: AnalyticsFilter;
  onChange: (filter: AnalyticsFilter) => void;
  onClose: () => void;
}

export default function RangeSheet({
  filter,
  onChange,
  onClose,
}: RangeSheetProps) {
  const { control, ...saving } = useZodForm(
    analyticsFilterSchema,
    filter,
    chosen => {
      onChange(chosen);
      onClose();
    }
  );

  return (
    <SaveSheet
      title={t('Choose the days')}
      saveLabel={t('Show')}
      saving={saving}
      onClose={onClose}
    >
      <FieldRow>
        <DateField control={control} name="from" label={t('First day')} />
        <DateField control={control} name="to" label={t('Last day')} />
      </FieldRow>
    </SaveSheet>
  );
}
