// Saves some of the organisation's settings, and shows them at once.
import { organisationApi, type EndpointInput } from '@vanward/shared';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAccount } from '../../../hooks/useMembership';
import { useAppDispatch } from '../../../store/hooks';
import { accountReceived } from '../../../store/session/sessionSlice';

export function useOrganisationUpdate() {
  const dispatch = useAppDispatch();
  const account = useAccount();
  const [update] = useApiMutation(organisationApi.update);
  return async (body: EndpointInput<typeof organisationApi.update>['body']) => {
    dispatch(
      accountReceived({ ...account, organisation: await update({ body }) })
    );
  };
}
