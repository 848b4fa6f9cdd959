// An address while it is being entered, which may not have its pin yet.
import {
  addressSchema,
  t,
  type GeocodeResult,
  type Place,
  type Point,
  type TaskFields,
} from '@vanward/shared';
import { z } from 'zod';

export interface Pin extends Point {
  source: TaskFields['pinSource'];
}

export interface AddressValue {
  text: string;
  pin: Pin | null;
}

/** A stop's address, which needs both its text and its pin. */
export const pinnedAddressSchema = z
  .custom<AddressValue>()
  .transform(({ text, pin }, context) => {
    const { data: address, error } = addressSchema.safeParse(text);
    if (address && pin) return { text: address, pin };
    context.addIssue(
      error?.issues[0]?.message ??
        t('Choose a suggestion, or place the pin on the map')
    );
    return z.NEVER;
  });

export const addressOf = ({
  label,
  lat,
  lng,
  precision,
}: GeocodeResult): AddressValue => ({
  text: label,
  pin: { lat, lng, source: precision },
});

/** A checked address as a task's fields. */
export const placeFieldsOf = ({
  text,
  pin: { lat, lng, source },
}: z.output<typeof pinnedAddressSchema>) => ({
  address: text,
  lat,
  lng,
  pinSource: source,
});

export const asTyped = (place: Place | null): AddressValue => ({
  text: place?.address ?? '',
  pin: place && { lat: place.lat, lng: place.lng, source: null },
});
