// Who hands a job's goods over, and what the driver should know there.
import { FieldRow, TextField } from '../../../../components/forms';
import type { TaskControl } from '../form/taskForm';
import ClientNameField from './ClientNameField';
import DurationField from './DurationField';
import FormSection from './FormSection';
import LinkedClient from './LinkedClient';

interface PickupSectionProps {
  control: TaskControl;
}

export default function PickupSection({ control }: PickupSectionProps) {
  return (
    <FormSection title="At the pickup" aside="Optional">
      <LinkedClient control={control} name="pickup.clientId" />
      <FieldRow leastWidth={190}>
        <ClientNameField name="pickup.clientName" label="Sender’s name" />
        <TextField
          nullable
          control={control}
          name="pickup.clientPhone"
          label="Sender’s phone"
          autoComplete="off"
          inputMode="tel"
        />
      </FieldRow>
      <FieldRow leastWidth={190}>
        <TextField
          control={control}
          name="pickup.notes"
          label="Pickup notes"
          placeholder="Loading bay, who to ask…"
        />
        <DurationField control={control} half="pickup" />
      </FieldRow>
    </FormSection>
  );
}
