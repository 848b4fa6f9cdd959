// Saves some of the organisation's settings, and shows them at once.
import {
  organisationApi,
  type EndpointInput,
  type Organisation,
} from '@vanward/shared';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAccount } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { accountReceived } from '../../../store/session/sessionSlice';

export function useShowOrganisation() {
  const dispatch = useAppDispatch();
  const account = useAccount();
  return (organisation: Organisation) => {
    dispatch(accountReceived({ ...account, organisation }));
  };
}

export function useOrganisationUpdate() {
  const show = useShowOrganisation();
  const [update] = useApiMutation(organisationApi.update);
  return (body: EndpointInput<typeof organisationApi.update>['body']) =>
    update({ body }).then(show);
}
