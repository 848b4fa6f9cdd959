// Changes the organisation's name, zone and unit.
import { organisationDraftSchema } from '@vanward/shared';
import { FailureBanner, useZodForm } from '../../../components/forms';
import OrganisationFields from '../../../components/organisation/OrganisationFields';
import { FormSheet } from '../../../components/ui';
import { useOrganisation } from '../../../hooks/useMembership';
import { useOrganisationUpdate } from './useOrganisationUpdate';

interface OrganisationSheetProps {
  onClose: () => void;
}

export default function OrganisationSheet({ onClose }: OrganisationSheetProps) {
  const update = useOrganisationUpdate();
  const { control, submit, busy, dirty, failure } = useZodForm(
    organisationDraftSchema,
    useOrganisation(),
    body => update(body).then(onClose)
  );
  return (
    <FormSheet
      title="Organisation"
      dirty={dirty}
      action={{ label: 'Save', busy, onPress: submit }}
      onClose={onClose}
    >
      <OrganisationFields control={control} onSubmit={submit} />
      <FailureBanner failure={failure} />
    </FormSheet>
  );
}
