// Names what the organisation's loads count, and the unit of its weights.
import {
  formatAmount,
  organisationSettingsSchema,
  t,
  unitNamed,
  unitNames,
  unitNameSchema,
} from '@vanward/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { SaveSheet, TextField, useZodForm } from '../../../components/forms';
import { Banner } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface LoadUnitsSheetProps {
  onClose: () => void;
}

const schema = organisationSettingsSchema.pick({ weightUnit: true }).extend({
  loadUnit: z
    .object({ many: unitNameSchema, one: unitNameSchema })
    .transform(unitNamed),
});

/** A singular that was worked out is left empty, so that it follows the plural. */
function typedNames(unit: string) {
  const { many, one } = unitNames(unit);
  return { many, one: many === unit ? '' : one };
}

export default function LoadUnitsSheet({ onClose }: LoadUnitsSheetProps) {
  const { loadUnit, weightUnit } = useOrganisation();
  const update = useOrganisationUpdate();
  const stored = typedNames(loadUnit);
  const [correcting, setCorrecting] = useState(false);
  const { control, ...saving } = useZodForm(
    schema,
    { loadUnit: stored, weightUnit },
    (_values, changes) => update(changes).then(onClose)
  );
  const unit = unitNamed(useWatch({ control, name: 'loadUnit' })).trim();
  const asksSingular = correcting || !!stored.one;
  return (
    <SaveSheet title={t('Load units')} saving={saving} onClose={onClose}>
      <TextField
        control={control}
        name="loadUnit.many"
        label={t('Loads are counted in')}
        placeholder={t('crates, parcels, pallets…')}
        hint={t('A task’s load and a van’s capacity are shown with this word.')}
        autoCapitalize="none"
        autoFocus
      />
      {asksSingular && (
        <TextField
          control={control}
          name="loadUnit.one"
          label={t('The word for one')}
          placeholder={unitNames(unit).one}
          autoCapitalize="none"
          autoFocus={correcting}
        />
      )}
      {!!unit && (
        <Banner
          tone="neutral"
          message={[1, 12].map(count => formatAmount(count, unit)).join(', ')}
          action={
            asksSingular
              ? undefined
              : {
                  label: t('Edit'),
                  onPress: () => setCorrecting(true),
                }
          }
        />
      )}
      <TextField
        control={control}
        name="weightUnit"
        label={t('Weights are in')}
        hint={t(
          'Such as kg or lb. Changing it converts no weight that is already entered.'
        )}
        autoCapitalize="none"
      />
    </SaveSheet>
  );
}
