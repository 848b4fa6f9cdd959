// Changes the organisation's name, zone and unit.
import { organisationDraftSchema } from '@vanward/shared';
import { SaveSheet, useZodForm } from '../../../components/forms';
import OrganisationFields from '../../../components/organisation/OrganisationFields';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface OrganisationSheetProps {
  onClose: () => void;
}

export default function OrganisationSheet({ onClose }: OrganisationSheetProps) {
  const update = useOrganisationUpdate();
  const { control, ...saving } = useZodForm(
    organisationDraftSchema,
    useOrganisation(),
    (_values, changes) => update(changes).then(onClose)
  );
  return (
    <SaveSheet title="Organisation" saving={saving} onClose={onClose}>
      <OrganisationFields control={control} onSubmit={saving.submit} />
    </SaveSheet>
  );
}
