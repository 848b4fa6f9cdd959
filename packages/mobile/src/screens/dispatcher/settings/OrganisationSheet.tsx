// Changes the organisation's name, zone and unit.
import { organisationDraftSchema } from '@vanward/shared';
import { useWatch } from 'react-hook-form';
import { SaveSheet, useZodForm } from '../../../components/forms';
import OrganisationFields from '../../../components/organisation/OrganisationFields';
import { Banner } from '../../../components/ui';
import { zoneCity } from '../../../helpers/words/zoneCity';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface OrganisationSheetProps {
  onClose: () => void;
}

export default function OrganisationSheet({ onClose }: OrganisationSheetProps) {
  const update = useOrganisationUpdate();
  const organisation = useOrganisation();
  const { control, ...saving } = useZodForm(
    organisationDraftSchema,
    organisation,
    (_values, changes) => update(changes).then(onClose)
  );
  const timezone = useWatch({ control, name: 'timezone' });
  return (
    <SaveSheet title="Organisation" saving={saving} onClose={onClose}>
      <OrganisationFields control={control} onSubmit={saving.submit} />
      {timezone !== organisation.timezone && (
        <Banner
          tone="progress"
          message="Open tasks keep their clock times"
          detail={`A window at 09:00 becomes 09:00 in ${zoneCity(timezone)}. Work that is finished is shown in the new zone.`}
        />
      )}
    </SaveSheet>
  );
}
