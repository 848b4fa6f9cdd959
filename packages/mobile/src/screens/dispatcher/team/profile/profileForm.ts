// A driver's profile as a form, in which a place may be half typed.
import {
  driverDetailsSchema,
  driverProfileSchema,
  withError,
  type Member,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import {
  asTyped,
  type AddressValue,
} from '../../../../components/address/addressValue';
import { changedFields } from '../../../../helpers/differences';

const typedPlace = z
  .custom<AddressValue>()
  .refine(
    ({ text, pin }) => pin || !text.trim(),
    withError('Choose a suggested address, or leave this empty')
  )
  .transform(({ text, pin }) =>
    pin && text.trim() ? { address: text, lat: pin.lat, lng: pin.lng } : null
  );

const HOURS_MESSAGE = withError('Enter up to 24 hours');
const { maxWeight, reloadMin } = driverDetailsSchema.shape;

export const profileFormSchema = driverProfileSchema
  .extend({
    startPlace: typedPlace,
    endPlace: typedPlace,
    returns: z.boolean(),
    maxWeight,
    reload: z.object({ minutes: reloadMin.unwrap() }).nullable(),
    maxDayHours: z
      .number(HOURS_MESSAGE)
      .min(0.01, HOURS_MESSAGE)
      .max(24, HOURS_MESSAGE)
      .nullable(),
  })
  .refine(({ reload, startPlace }) => !reload || startPlace, {
    path: ['startPlace'],
    ...withError('A driver who reloads needs a start place'),
  })
  .transform(({ returns, reload, maxDayHours, ...profile }) => ({
    ...profile,
    endPlace: returns ? profile.startPlace : profile.endPlace,
    reloadMin: reload && reload.minutes,
    maxDayMin: maxDayHours && Math.round(maxDayHours * 60),
  }));

export function profileFormValues(driver: Member) {
  const {
    startPlace,
    endPlace,
    vehicle,
    capacity,
    workHours,
    workBreak,
    maxDayMin,
  } = driver;
  const returns = !!startPlace && shallowEqual(startPlace, endPlace);
  return {
    vehicle,
    capacity,
    workHours,
    workBreak,
    returns,
    startPlace: asTyped(startPlace),
    endPlace: asTyped(returns ? null : endPlace),
    maxWeight: driver.maxWeight,
    reload: driver.reloadMin === null ? null : { minutes: driver.reloadMin },
    maxDayHours: maxDayMin && Number((maxDayMin / 60).toFixed(2)),
  };
}

/** Of hours or a break that the driver had and still has, only the edited parts are sent, so a colleague's change to another part stands. */
export function withChangedParts(
  changes: Partial<z.output<typeof profileFormSchema>>,
  opened: Member,
  present: Member
) {
  function partsOf<Whole extends object>(
    name: 'workHours' | 'workBreak',
    edited?: Whole | null
  ) {
    const was = opened[name];
    return was && edited && present[name] ? changedFields(was, edited) : edited;
  }
  return {
    ...changes,
    workHours: partsOf('workHours', changes.workHours),
    workBreak: partsOf('workBreak', changes.workBreak),
  };
}
