// Adds, changes or removes one depot.
import {
  compareNames,
  organisationSettingsSchema,
  t,
  type Depot,
} from '@vanward/shared';
import { useState } from 'react';
import {
  asTyped,
  pinnedAddressSchema,
} from '../../../../components/address/addressValue';
import PinnedAddressField from '../../../../components/address/PinnedAddressField';
import { useAddressesBeforeSaving } from '../../../../components/address/useExactAddress';
import { SaveSheet, TextField, useZodForm } from '../../../../components/forms';
import { Button } from '../../../../components/ui';
import { changedFields } from '../../../../helpers/differences';
import { useAttempt } from '../../../../hooks/useAttempt';
import { useOrganisation } from '../../../../hooks/useMembership';
import { useOrganisationUpdate } from '../useOrganisationUpdate';

interface DepotSheetProps {
  /** That of a stored depot, or a new one. */
  id: string;
  onClose: () => void;
}

const schema = organisationSettingsSchema.shape.depots.element
  .pick({ name: true })
  .extend({ place: pinnedAddressSchema });

export default function DepotSheet({ id, onClose }: DepotSheetProps) {
  const { depots } = useOrganisation();
  const update = useOrganisationUpdate();
  const attempt = useAttempt();
  const stored = depots.find(depot => depot.id === id);
  const others = depots.filter(depot => depot !== stored);
  const [opened] = useState(stored);
  const save = (list: Depot[]) => update({ depots: list }).then(onClose);

  const { control, ...saving } = useZodForm(
    schema,
    { name: opened?.name ?? '', place: asTyped(opened ?? null) },
    ({
      name,
      place: {
        text: address,
        pin: { lat, lng },
      },
    }) => {
      const typed = { id, name, address, lat, lng };
      const depot = {
        ...typed,
        ...stored,
        ...changedFields(opened ?? {}, typed),
      };
      return save(
        [...others, depot].sort((a, b) => compareNames(a.name, b.name))
      );
    },
    useAddressesBeforeSaving('place')
  );

  return (
    <SaveSheet
      title={opened ? t('Depot') : t('New depot')}
      width={560}
      saving={saving}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        label={t('Name')}
        autoFocus={!opened}
      />
      <PinnedAddressField
        control={control}
        name="place"
        label={t('Address')}
        hint={opened && t('Drivers who start or end here move with it.')}
        mapHeight={240}
      />
      {opened && (
        <Button
          variant="dangerTinted"
          label={t('Remove this depot')}
          onPress={() =>
            attempt(
              () => save(others),
              t('Removed {depot}. Drivers keep their places.', {
                depot: opened.name,
              })
            )
          }
        />
      )}
    </SaveSheet>
  );
}
