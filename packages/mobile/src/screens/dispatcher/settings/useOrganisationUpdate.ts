// Saves some of the organisation's settings, and shows them at once.
import {
  organisationApi,
  type EndpointInput,
  type Organisation,
} from '@vanward/shared';
import { useApiMutation } from '../../../hooks/server/useApiMutation';
import { useAppDispatch } from '../../../store/hooks';
import { organisationReceived } from '../../../store/session/sessionSlice';

export function useShowOrganisation() {
  const dispatch = useAppDispatch();
  return (organisation: Organisation) => {
    dispatch(organisationReceived(organisation));
  };
}

export function useOrganisationUpdate() {
  const show = useShowOrganisation();
  const [update] = useApiMutation(organisationApi.update);
  return (body: EndpointInput<typeof organisationApi.update>['body']) =>
    update({ body }).then(show);
}
