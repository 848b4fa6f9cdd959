// A driver's profile as a form, in which a place may be half typed.
import {
  driverProfileSchema,
  type DriverProfile,
  type Place,
} from '@vanward/shared';
import { shallowEqual } from 'react-redux';
import { z } from 'zod';
import type { AddressValue } from '../../../../components/address/addressValue';

const typedPlace = z
  .custom<AddressValue>()
  .refine(
    ({ text, pin }) => pin || !text.trim(),
    'Choose a suggested address, or leave this empty'
  )
  .transform(({ text, pin }) =>
    pin && text.trim() ? { address: text, lat: pin.lat, lng: pin.lng } : null
  );

export const profileFormSchema = driverProfileSchema
  .extend({
    startPlace: typedPlace,
    endPlace: typedPlace,
    returns: z.boolean(),
  })
  .transform(({ returns, ...profile }) =>
    returns ? { ...profile, endPlace: profile.startPlace } : profile
  );

export const asTyped = (place: Place | null): AddressValue => ({
  text: place?.address ?? '',
  pin: place && { lat: place.lat, lng: place.lng, source: null },
});

export function profileFormValues({
  startPlace,
  endPlace,
  vehicle,
  capacity,
  workHours,
  workBreak,
}: DriverProfile) {
  const returns = !!startPlace && shallowEqual(startPlace, endPlace);
  return {
    vehicle,
    capacity,
    workHours,
    workBreak,
    returns,
    startPlace: asTyped(startPlace),
    endPlace: asTyped(returns ? null : endPlace),
  };
}
