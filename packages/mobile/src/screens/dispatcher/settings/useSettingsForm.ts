// A form of some of the organisation's settings, which saves only those that were changed.
import type { EndpointInput, organisationApi } from '@vanward/shared';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { useZodForm } from '../../../components/forms';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

type Settings = EndpointInput<typeof organisationApi.update>['body'];

export function useSettingsForm<
  Values extends FieldValues,
  Output extends Settings,
>(schema: z.ZodType<Output, Values>, onSaved: () => void) {
  const update = useOrganisationUpdate();
  const settings: FieldValues = useOrganisation();
  return useZodForm(
    schema,
    settings as DefaultValues<Values>,
    (_values, changes) => update(changes).then(onSaved)
  );
}
