// Edits what route planning knows of a driver: vehicle, hours, break, limits and places.
import { isOvernight, t, unitNames, VEHICLES } from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { asTyped } from '../../../../components/address/addressValue';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import {
  SaveSheet,
  FieldRow,
  FoldedSection,
  NumberField,
  SelectField,
  TimeField,
  useZodForm,
} from '../../../../components/forms';
import { Divider, SwitchRow } from '../../../../components/ui';
import { useInUse } from '../../../../hooks/useInUse';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useMemberUpdate, type DriverSheetProps } from '../useMemberUpdate';
import { USUAL_HOURS } from '../week/dayHours';
import CopyFromButton from './CopyFromButton';
import PlaceField from './PlaceField';
import {
  profileFormSchema,
  profileFormValues,
  withChangedParts,
} from './profileForm';
import { vehicleLooks } from './profileWords';

const vehicleOptions = () =>
  VEHICLES.map(value => ({
    value,
    ...vehicleLooks()[value],
  }));
const USUAL = {
  workHours: USUAL_HOURS,
  workBreak: { earliest: '12:00', latest: '13:30', minutes: 30 },
  reload: { minutes: 20 },
};

export default function ProfileSheet({ driver, onClose }: DriverSheetProps) {
  const { loadUnit, weightUnit } = useOrganisation();
  const countsLoads = useInUse('loads');
  const hasFleet = useInUse('fleet');
  const update = useMemberUpdate(driver);
  const [opened] = useState(driver);
  const { form, control, ...saving } = useZodForm(
    profileFormSchema,
    profileFormValues(driver),
    (_values, changes) =>
      update(withChangedParts(changes, opened, driver)).then(onClose),
    useAddressesBeforeSaving('startPlace', 'endPlace')
  );
  const [hours, workBreak, returns, reload] = useWatch({
    control,
    name: ['workHours', 'workBreak', 'returns', 'reload'],
  });
  const toggle = (name: keyof typeof USUAL) => (on: boolean) =>
    form.setValue(name, on ? USUAL[name] : null, { shouldDirty: true });
  const handleReturns = (on: boolean) => {
    form.setValue('returns', on, { shouldDirty: true });
    form.setValue('endPlace', asTyped(null));
  };

  return (
    <SaveSheet
      title={t('Vehicle and hours')}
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
      <SelectField
        control={control}
        name="vehicle"
        label={t('Vehicle')}
        pills
        options={vehicleOptions()}
      />
      <Divider />
      <PlaceField
        control={control}
        name="startPlace"
        label={t('Starts the day at')}
        hint={t('Left empty, a route starts at its first task.')}
      />
      <SwitchRow
        flush
        label={t('Returns there at the end')}
        value={returns}
        onChange={handleReturns}
      />
      {!returns && (
        <PlaceField
          control={control}
          name="endPlace"
          label={t('Ends the day at')}
          hint={t('Left empty, a route ends at its last task.')}
        />
      )}
      <Divider />
      <SwitchRow
        flush
        label={t('Working hours')}
        value={!!hours}
        onChange={toggle('workHours')}
      />
      {hours && (
        <FieldRow>
          <TimeField
            control={control}
            name="workHours.start"
            label={t('From', { context: 'time' })}
          />
          <TimeField
            control={control}
            name="workHours.end"
            label={t('Until')}
            hint={isOvernight(hours) ? t('On the next day') : undefined}
          />
        </FieldRow>
      )}
      <SwitchRow
        flush
        label={t('Break')}
        value={!!workBreak}
        onChange={toggle('workBreak')}
      />
      {workBreak && (
        <FieldRow>
          <TimeField
            control={control}
            name="workBreak.earliest"
            label={t('Earliest start')}
          />
          <TimeField
            control={control}
            name="workBreak.latest"
            label={t('Latest start')}
          />
          <NumberField
            control={control}
            name="workBreak.minutes"
            label={t('Length', { context: 'duration' })}
            unit={t('min')}
          />
        </FieldRow>
      )}
      <FoldedSection
        title={t('Limits')}
        summary={t('Capacity, weight, longest day and reloads')}
        inUse={countsLoads || hasFleet}
      >
        <FieldRow>
          <NumberField
            control={control}
            name="capacity"
            label={t('Capacity')}
            placeholder={t('No limit')}
            unit={unitNames(loadUnit).many}
            hint={loadUnit ? undefined : t('Counted like your tasks’ loads.')}
          />
          <NumberField
            control={control}
            name="maxWeight"
            label={t('Weight limit')}
            placeholder={t('No limit')}
            inputMode="decimal"
            unit={weightUnit}
          />
          <NumberField
            control={control}
            name="maxDayHours"
            label={t('Longest day')}
            placeholder={t('No limit')}
            inputMode="decimal"
            unit={t('hours')}
            hint={t('Between leaving and returning.')}
          />
        </FieldRow>
        <SwitchRow
          flush
          label={t('Goes back to the start to reload')}
          detail={t('Plans can then give them several trips.')}
          value={!!reload}
          onChange={toggle('reload')}
        />
        {reload && (
          <NumberField
            control={control}
            name="reload.minutes"
            label={t('Each reload takes')}
            unit={t('min')}
          />
        )}
      </FoldedSection>
    </SaveSheet>
  );
}
