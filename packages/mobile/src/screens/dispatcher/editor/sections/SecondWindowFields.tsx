// Another chance to arrive, offered once the first window has an end.
import { t } from '@vanward/shared';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldRow } from '../../../../components/forms';
import { ListRow } from '../../../../components/ui';
import type { TaskControl } from '../form/taskForm';
import OtherTimeField from './OtherTimeField';

interface SecondWindowFieldsProps {
  control: TaskControl;
}

export default function SecondWindowFields({
  control,
}: SecondWindowFieldsProps) {
  const [firstEnd, start, end] = useWatch({
    control,
    name: ['windowEnd', 'secondWindowStart', 'secondWindowEnd'],
  });
  const [open, setOpen] = useState(false);
  if (!open && (start || end)) setOpen(true);

  if (open)
    return (
      <FieldRow>
        <OtherTimeField control={control} name="secondWindowStart" />
        <OtherTimeField control={control} name="secondWindowEnd" />
      </FieldRow>
    );
  if (!firstEnd) return null;
  return (
    <ListRow
      flush
      tone="info"
      icon={Plus}
      title={t('Add a second window')}
      trailing={null}
      onPress={() => setOpen(true)}
    />
  );
}
