// Edits what route planning knows of a driver: vehicle, hours, break, capacity and places.
import { teamApi, VEHICLES, type Member } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import {
  SaveSheet,
  FieldRow,
  NumberField,
  SelectField,
  TimeField,
  useZodForm,
} from '../../../../components/forms';
import { Divider, SwitchRow } from '../../../../components/ui';
import { useApiMutation } from '../../../../hooks/server/useApiMutation';
import CopyFromButton from './CopyFromButton';
import PlaceField from './PlaceField';
import { asTyped, profileFormSchema, profileFormValues } from './profileForm';
import { VEHICLE_LOOKS } from './profileWords';

interface ProfileSheetProps {
  driver: Member;
  onClose: () => void;
}

const VEHICLE_OPTIONS = VEHICLES.map(value => ({
  value,
  ...VEHICLE_LOOKS[value],
}));
const USUAL = {
  workHours: { start: '08:00', end: '17:00' },
  workBreak: { earliest: '12:00', latest: '13:30', minutes: 30 },
};

export default function ProfileSheet({ driver, onClose }: ProfileSheetProps) {
  const [update] = useApiMutation(teamApi.update, teamApi.list);
  const { form, control, ...saving } = useZodForm(
    profileFormSchema,
    profileFormValues(driver),
    (_values, changes) =>
      update({ params: { id: driver.id }, body: changes }).then(onClose),
    useAddressesBeforeSaving('startPlace', 'endPlace')
  );
  const [hours, workBreak, returns] = useWatch({
    control,
    name: ['workHours', 'workBreak', 'returns'],
  });
  const toggle = (name: keyof typeof USUAL) => (on: boolean) =>
    form.setValue(name, on ? USUAL[name] : null, { shouldDirty: true });
  const handleReturns = (on: boolean) => {
    form.setValue('returns', on, { shouldDirty: true });
    form.setValue('endPlace', asTyped(null));
  };

  return (
    <SaveSheet
      title="Vehicle and hours"
      subtitle={driver.name}
      width={680}
      saving={saving}
      onClose={onClose}
    >
      <CopyFromButton
        driver={driver}
        onCopy={other =>
          form.reset(profileFormValues(other), { keepDefaultValues: true })
        }
      />
      <FieldRow leastWidth={310}>
        <SelectField
          control={control}
          name="vehicle"
          label="Vehicle"
          pills
          options={VEHICLE_OPTIONS}
        />
        <NumberField
          control={control}
          name="capacity"
          label="Capacity"
          placeholder="No limit"
          hint="Counted like your tasks’ loads: parcels, kilograms…"
        />
      </FieldRow>
      <Divider />
      <PlaceField
        control={control}
        name="startPlace"
        label="Starts the day at"
        hint="Left empty, a route starts at its first task."
      />
      <SwitchRow
        flush
        label="Returns there at the end"
        value={returns}
        onChange={handleReturns}
      />
      {!returns && (
        <PlaceField
          control={control}
          name="endPlace"
          label="Ends the day at"
          hint="Left empty, a route ends at its last task."
        />
      )}
      <Divider />
      <SwitchRow
        flush
        label="Working hours"
        value={!!hours}
        onChange={toggle('workHours')}
      />
      {hours && (
        <FieldRow>
          <TimeField control={control} name="workHours.start" label="From" />
          <TimeField
            control={control}
            name="workHours.end"
            label="Until"
            hint={hours.end <= hours.start ? 'On the next day' : undefined}
          />
        </FieldRow>
      )}
      <SwitchRow
        flush
        label="Break"
        value={!!workBreak}
        onChange={toggle('workBreak')}
      />
      {workBreak && (
        <FieldRow>
          <TimeField
            control={control}
            name="workBreak.earliest"
            label="Earliest start"
          />
          <TimeField
            control={control}
            name="workBreak.latest"
            label="Latest start"
          />
          <NumberField
            control={control}
            name="workBreak.minutes"
            label="Length"
            unit="min"
          />
        </FieldRow>
      )}
    </SaveSheet>
  );
}
