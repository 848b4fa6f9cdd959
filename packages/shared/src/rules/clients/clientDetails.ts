// What a task copies from its client.
import type { ClientFields } from '../../api/clients/client';
import type { TaskFields } from '../../api/work/tasks';

/** The fields, with the client's details wherever they say nothing. Another address never gets the client's pin. */
export function withClientDetails<Fields extends Partial<TaskFields>>(
  fields: Fields,
  client: ClientFields
): Fields {
  const {
    clientName = client.name,
    clientPhone = client.phone,
    clientEmail = client.email,
    address = client.address,
  } = fields;
  const { lat, lng, pinSource } = client;
  const hasOwnPin = fields.lat !== undefined || fields.lng !== undefined;
  return {
    ...fields,
    clientName,
    clientPhone,
    clientEmail,
    durationMin: fields.durationMin ?? client.durationMin ?? fields.durationMin,
    address,
    ...(address === client.address && !hasOwnPin && { lat, lng, pinSource }),
  };
}
