// Changes the organisation's name, zone and unit.
import { formatClockTime, organisationDraftSchema, t } from '@vanward/shared';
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
    <SaveSheet title={t('Organisation')} saving={saving} onClose={onClose}>
      <OrganisationFields control={control} onSubmit={saving.submit} />
      {timezone !== organisation.timezone && (
        <Banner
          tone="progress"
          message={t('Open tasks keep their clock times')}
          detail={t(
            'A window at {time} becomes {time} in {city}. Work that is finished is shown in the new zone.',
            { time: formatClockTime('09:00'), city: zoneCity(timezone) }
          )}
        />
      )}
    </SaveSheet>
  );
}
