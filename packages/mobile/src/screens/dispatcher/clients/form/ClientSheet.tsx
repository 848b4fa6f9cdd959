// Adds a client, or changes one.
import { clientApi, t, type Client, type ClientFields } from '@vanward/shared';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { placeFieldsOf } from '../../../../components/address/addressValue';
import PinnedAddressField from '../../../../components/address/PinnedAddressField';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import { useClientWrites } from '../../../../components/clients/useClientWrites';
import {
  FieldRow,
  NumberField,
  SaveSheet,
  SelectField,
  TextField,
  useZodForm,
} from '../../../../components/forms';
import { driverOptions } from '../../../../components/tasks/driverOptions';
import { isEqual } from '../../../../helpers/differences';
import { createOnce } from '../../../../services/createOnce';
import { useAppSelector } from '../../../../store/hooks';
import { selectDrivers } from '../../../../store/live/liveSelectors';
import {
  clientFormSchema,
  clientValues,
  type CheckedClient,
} from './clientForm';
import OpeningHoursField from './OpeningHoursField';
import { useConfirmReplacing } from './useConfirmReplacing';

interface ClientSheetProps {
  /** The client to change. */
  client?: Client;
  /** What a new client's form starts with. */
  draft?: Partial<ClientFields>;
  onSaved?: (client: Client) => void;
  onClose: () => void;
}

const noDriverOption = () => ({
  value: null,
  label: t('Whoever had them lately'),
});

export default function ClientSheet({
  client,
  draft = {},
  onSaved,
  onClose,
}: ClientSheetProps) {
  const write = useClientWrites();
  const confirmReplacing = useConfirmReplacing(client);
  const drivers = useAppSelector(selectDrivers);
  const [id] = useState(() => client?.id ?? uuid());
  const [createClient] = useState(() => createOnce<CheckedClient>());

  const update = ({ place, number, ...changes }: Partial<CheckedClient>) =>
    write(clientApi.update, {
      params: { id },
      body: {
        ...changes,
        ...(place && placeFieldsOf(place)),
        number: number ?? undefined,
      },
    });

  async function add(values: CheckedClient) {
    const { created, edits } = await createClient(
      values,
      ({ place, number, ...fields }) =>
        write(clientApi.create, {
          body: {
            ...fields,
            ...placeFieldsOf(place),
            number: number ?? undefined,
            id,
          },
        })
    );
    return isEqual(edits, {}) ? created : update(edits);
  }

  const saving = useZodForm(
    clientFormSchema,
    clientValues(client ?? draft),
    async (values, changes) => {
      if (!(await confirmReplacing(changes))) return;
      const saved = await (client ? update(changes) : add(values));
      onClose();
      onSaved?.(saved);
    },
    useAddressesBeforeSaving('place')
  );
  const { control } = saving;

  return (
    <SaveSheet
      title={client ? t('Edit client') : t('New client')}
      subtitle={
        client &&
        t('Their unstarted tasks follow, except where changed by hand.')
      }
      width={600}
      saving={saving}
      onClose={onClose}
    >
      <FieldRow leastWidth={190}>
        <TextField
          control={control}
          name="name"
          label={t('Name')}
          autoComplete="off"
        />
        <TextField
          nullable
          control={control}
          name="number"
          label={t('Client number')}
          autoComplete="off"
          placeholder={
            client?.number ?? t('The next one', { context: 'client number' })
          }
        />
      </FieldRow>
      <PinnedAddressField
        control={control}
        name="place"
        label={t('Address')}
        mapHeight={200}
      />
      <FieldRow leastWidth={190}>
        <TextField
          nullable
          control={control}
          name="phone"
          label={t('Phone')}
          inputMode="tel"
          autoComplete="off"
        />
        <TextField
          nullable
          control={control}
          name="email"
          label={t('E-mail')}
          inputMode="email"
          autoComplete="off"
        />
      </FieldRow>
      <TextField
        multiline
        control={control}
        name="notes"
        label={t('Standing note')}
        placeholder={t('Gate code, where to park…')}
        hint={t(
          'Drivers see it on each of this client’s tasks. Nobody outside your firm does.'
        )}
      />
      <FieldRow leastWidth={190}>
        <NumberField
          control={control}
          name="durationMin"
          label={t('Usual duration')}
          unit={t('min')}
        />
        <SelectField
          control={control}
          name="usualDriverId"
          label={t('Usual driver')}
          placeholder={t('No longer a driver')}
          options={[noDriverOption(), ...driverOptions(drivers).slice(1)]}
        />
      </FieldRow>
      <OpeningHoursField
        control={control}
        name="openingHours"
        label={t('Opening hours')}
        hint={t('Plans send a van only while they are open.')}
      />
    </SaveSheet>
  );
}
