// The client in the list that a task is linked to: their note, and their hours on its date.
import { dateSchema, describeHoursOn, t, weekdayOf } from '@vanward/shared';
import BookUser from 'lucide-react-native/icons/book-user';
import { useController, useWatch } from 'react-hook-form';
import { useClient } from '../../../../components/clients/useClient';
import { SwitchField } from '../../../../components/forms';
import { Banner } from '../../../../components/ui';
import { fieldLabels, type TaskControl } from '../form/taskForm';

interface LinkedClientProps {
  control: TaskControl;
  name: 'clientId' | 'pickup.clientId';
}

export default function LinkedClient({ control, name }: LinkedClientProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const date = useWatch({ control, name: 'date' });
  const client = useClient(value);
  if (!value) return null;

  const week = client?.openingHours;
  const hours =
    week &&
    dateSchema.safeParse(date).success &&
    describeHoursOn({ date, openingHours: { week } });
  const isClosed = !!hours && !week[weekdayOf(date)]?.length;
  return (
    <>
      <Banner
        tone={isClosed || error ? 'progress' : 'neutral'}
        icon={BookUser}
        message={
          client
            ? t('{client}, no. {number}', {
                client: client.name,
                number: client.number,
              })
            : t('Linked to a client in the list')
        }
        detail={
          error?.message ?? [hours, client?.notes].filter(Boolean).join('\n')
        }
        action={{ label: t('Unlink'), onPress: () => onChange(null) }}
      />
      {week && name === 'clientId' && (
        <SwitchField
          control={control}
          name="outsideHours"
          label={fieldLabels().outsideHours}
        />
      )}
    </>
  );
}
