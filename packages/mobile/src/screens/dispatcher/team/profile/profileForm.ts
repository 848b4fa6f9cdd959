// A driver's profile as a form, in which a place may be half typed.
import {
  driverProfileSchema,
  type DriverProfile,
  type Place,
} from '@vanward/shared';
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

export const profileFormSchema = driverProfileSchema.extend({
  startPlace: typedPlace,
  endPlace: typedPlace,
});

const asTyped = (place: Place | null): AddressValue => ({
  text: place?.address ?? '',
  pin: place && { lat: place.lat, lng: place.lng, source: null },
});

export const profileFormValues = (profile: DriverProfile) => ({
  ...profile,
  startPlace: asTyped(profile.startPlace),
  endPlace: asTyped(profile.endPlace),
});
