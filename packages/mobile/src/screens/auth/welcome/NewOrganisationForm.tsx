// Creates an organisation, starting from the device's time zone and its creator's language.
import {
  currentLocale,
  organisationApi,
  organisationDraftSchema,
  t,
} from '@vanward/shared';
import { FailureBanner, useZodForm } from '../../../components/forms';
import OrganisationFields from '../../../components/organisation/OrganisationFields';
import { Button } from '../../../components/ui';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAppDispatch } from '../../../store/hooks';
import { refreshAccount } from '../../../store/session/sessionThunks';

export default function NewOrganisationForm() {
  const dispatch = useAppDispatch();
  const [create] = useApiMutation(organisationApi.create);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const { control, submit, busy, failure } = useZodForm(
    organisationDraftSchema,
    {
      name: '',
      timezone: timeZone,
      distanceUnit: 'km',
      locale: currentLocale(),
    },
    async body => {
      await create({ body });
      await dispatch(refreshAccount());
    }
  );
  return (
    <>
      <OrganisationFields autoFocus control={control} onSubmit={submit} />
      <FailureBanner failure={failure} />
      <Button
        large
        label={t('Create organisation')}
        busy={busy}
        onPress={submit}
      />
    </>
  );
}
