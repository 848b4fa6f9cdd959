// Saves some of a member's details.
import { teamApi, type EndpointInput, type Member } from '@vanward/shared';
import { useApiMutation } from '../../../hooks/server/useApiMutation';

export interface DriverSheetProps {
  driver: Member;
  onClose: () => void;
}

export function useMemberUpdate({ id }: Member) {
  const [update] = useApiMutation(teamApi.update, teamApi.list);
  return (body: EndpointInput<typeof teamApi.update>['body']) =>
    update({ params: { id }, body });
}
