// A client as their form holds them.
import {
  clientFieldsSchema,
  formatWeekday,
  openingHoursSchema,
  t,
  type ClientFields,
  type OpeningHours,
} from '@vanward/shared';
import { z } from 'zod';
import { pinnedAddressSchema } from '../../../../components/address/addressValue';

const { number } = clientFieldsSchema.shape;

/** One message for the whole week, naming the first day at fault. */
const hoursValueSchema = z
  .custom<OpeningHours | null>()
  .superRefine((week, context) => {
    const issue = week && openingHoursSchema.safeParse(week).error?.issues[0];
    if (!issue) return;
    const [day, span] = issue.path;
    const weekday = day && formatWeekday(Number(day), 'longWeekday');
    if (!weekday) context.addIssue(issue.message);
    else if (span === undefined)
      context.addIssue(
        t(
          'On {weekday}, the second span must start after the first has ended',
          { weekday }
        )
      );
    else
      context.addIssue(
        t('Enter both times for {weekday}, such as 09:30', { weekday })
      );
  });

export const clientFormSchema = clientFieldsSchema
  .omit({ address: true, lat: true, lng: true, pinSource: true })
  .extend({
    place: pinnedAddressSchema,
    number: number.nullable(),
    openingHours: hoursValueSchema,
  });

export type CheckedClient = z.output<typeof clientFormSchema>;

export function clientValues(
  client: Partial<ClientFields>
): z.input<typeof clientFormSchema> {
  const { address = '', lat, lng, pinSource = null } = client;
  return {
    name: client.name ?? '',
    number: client.number ?? null,
    place: {
      text: address,
      pin:
        lat === undefined || lng === undefined
          ? null
          : { lat, lng, source: pinSource },
    },
    phone: client.phone ?? null,
    email: client.email ?? null,
    notes: client.notes ?? '',
    openingHours: client.openingHours ?? null,
    durationMin: client.durationMin ?? null,
    usualDriverId: client.usualDriverId ?? null,
  };
}
