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

/** A title that was typed stands. */
export function withClient(
  values: TaskValues,
  client: Client,
  half: Half = 'drop'
): TaskValues {
  if (half === 'pickup')
    return { ...values, pickup: { ...values.pickup, ...detailsOf(client) } };
  return {
    ...values,
    ...detailsOf(client),
    clientEmail: client.email,
    title: values.title.trim() || client.name,
  };
}
