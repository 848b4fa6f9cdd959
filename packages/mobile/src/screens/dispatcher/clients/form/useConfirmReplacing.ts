// Asks before a save replaces a detail that a colleague changed while the form was open.
import { clientApi, labelled, t, type Client } from '@vanward/shared';
import { useState } from 'react';
import { useConfirm } from '../../../../components/ui';
import { changedFields } from '../../../../helpers/differences';
import { useHttp } from '../../../../hooks/server/useHttp';
import {
  clientFormSchema,
  clientValues,
  type CheckedClient,
} from './clientForm';

const checked = (client: Client) =>
  clientFormSchema.safeParse(clientValues(client)).data ?? {};

/** Each field's name, with its value where a line can show that. */
const fieldWords = (
  client: Client
): Record<keyof CheckedClient, [string, (string | null)?]> => ({
  name: [t('Name'), client.name],
  number: [t('Client number'), client.number],
  place: [t('Address'), client.address],
  phone: [t('Phone'), client.phone],
  email: [t('E-mail'), client.email],
  notes: [t('Standing note'), client.notes],
  durationMin: [t('Usual duration')],
  usualDriverId: [t('Usual driver')],
  openingHours: [t('Opening hours')],
});

export function useConfirmReplacing(client?: Client) {
  const http = useHttp();
  const confirm = useConfirm();
  const [opened] = useState(client);

  return async (changes: Partial<CheckedClient>) => {
    if (!opened) return true;
    const params = { id: opened.id };
    const latest = await http.call(clientApi.get, { params });
    const theirs = changedFields(checked(opened), checked(latest));
    const mine = changedFields(theirs, changes);
    const lines = Object.entries(fieldWords(latest))
      .filter(([name]) => name in theirs && name in mine)
      .map(([, [field, text]]) =>
        text ? labelled(field, t('“{text}”', { text })) : field
      );
    return (
      lines.length === 0 ||
      confirm({
        title: t('Replace what a colleague has just saved?'),
        message: lines.join('\n'),
        confirmLabel: t('Replace'),
        cancelLabel: t('Go back'),
      })
    );
  };
}
