// Who hands a job's goods over, and what the driver should know there.
import { t } from '@vanward/shared';
import { FieldRow, FormSection, TextField } from '../../../../components/forms';
import type { TaskControl } from '../form/taskForm';
import ClientNameField from './ClientNameField';
import DurationField from './DurationField';
import LinkedClient from './LinkedClient';

interface PickupSectionProps {
  control: TaskControl;
}

export default function PickupSection({ control }: PickupSectionProps) {
  return (
    <FormSection title={t('At the pickup')} aside={t('Optional')}>
      <LinkedClient control={control} name="pickup.clientId" />
      <FieldRow leastWidth={190}>
        <ClientNameField name="pickup.clientName" label={t('Sender’s name')} />
        <TextField
          nullable
          control={control}
          name="pickup.clientPhone"
          label={t('Sender’s phone')}
          autoComplete="off"
          inputMode="tel"
        />
      </FieldRow>
      <FieldRow leastWidth={190}>
        <TextField
          control={control}
          name="pickup.notes"
          label={t('Pickup notes')}
          placeholder={t('Loading bay, who to ask…')}
        />
        <DurationField control={control} half="pickup" />
      </FieldRow>
    </FormSection>
  );
}
