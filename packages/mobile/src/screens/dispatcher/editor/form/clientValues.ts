// What choosing a client from the list fills in.
import type { Client } from '@vanward/shared';
import type { Half, TaskValues } from './taskForm';

function detailsOf({
  id,
  name,
  phone,
  address,
  lat,
  lng,
  pinSource,
  durationMin,
}: Client) {
  return {
    clientId: id,
    clientName: name,
    clientPhone: phone,
    place: { text: address, pin: { lat, lng, source: pinSource } },
    ...(durationMin !== null && { durationMin }),
  };
}

/** A title or duration that was typed stands. One that came from the `former` client goes with them. */
export function withClient(
  values: TaskValues,
  client: Client,
  half: Half = 'drop',
  former?: Client
): TaskValues {
  const { durationMin } = half === 'pickup' ? values.pickup : values;
  const details = {
    durationMin: durationMin === former?.durationMin ? null : durationMin,
    ...detailsOf(client),
  };
  if (half === 'pickup')
    return { ...values, pickup: { ...values.pickup, ...details } };
  const title = values.title === former?.name ? '' : values.title.trim();
  return {
    ...values,
    ...details,
    clientEmail: client.email,
    title: title || client.name,
  };
}
