// Who the task is for, and what else the driver should know.
import { t } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import {
  FieldRow,
  FormSection,
  SwitchField,
  TextField,
} from '../../../../components/forms';
import { useInUse } from '../../../../hooks/useInUse';
import { useOrganisation } from '../../../../hooks/useMembership';
import ClientNameField from './ClientNameField';
import LinkedClient from './LinkedClient';
import LoadField from './LoadField';
import {
  fieldLabels,
  type LabelledField,
  type TaskControl,
} from '../form/taskForm';

interface DetailSectionsProps {
  control: TaskControl;
}

export default function DetailSections({ control }: DetailSectionsProps) {
  const { mailTrackingLinks } = useOrganisation();
  const countsLoads = useInUse('loads');
  const paired = useWatch({ control, name: 'pickup.wanted' });
  const field = (name: LabelledField) => ({
    control,
    name,
    label: fieldLabels()[name],
  });
  return (
    <>
      <FormSection
        title={paired ? t('At the drop') : t('Client')}
        aside={t('Optional')}
      >
        <LinkedClient control={control} name="clientId" />
        <FieldRow leastWidth={190}>
          <ClientNameField name="clientName" label={fieldLabels().clientName} />
          <TextField
            nullable
            autoComplete="off"
            inputMode="tel"
            hint={t('Never printed or exported.')}
            {...field('clientPhone')}
          />
        </FieldRow>
        <TextField
          nullable
          autoComplete="off"
          inputMode="email"
          hint={
            mailTrackingLinks
              ? t('Gets a tracking link when the driver starts.')
              : t('Gets a time slot when you press Tell clients.')
          }
          {...field('clientEmail')}
        />
      </FormSection>
      <FormSection title={t('Details')} aside={t('Optional')}>
        <FieldRow>
          <TextField
            nullable
            autoComplete="off"
            hint={t('Your own order number.')}
            {...field('reference')}
          />
          {countsLoads && <LoadField control={control} />}
        </FieldRow>
        <TextField
          multiline
          placeholder={t('Door code, where to park…')}
          {...field('notes')}
        />
        <SwitchField
          hint={t('The client signs on the driver’s phone.')}
          {...field('signatureRequired')}
        />
      </FormSection>
    </>
  );
}
