// Reads one of the team's lists, and keeps it fresh while the screen is in view.
import { useIsFocused } from '@react-navigation/native';
import type { Endpoint, EndpointInput } from '@vanward/shared';
import { useEffect } from 'react';
import { useApiQuery } from '../../../hooks/server/useApiQuery';
import { useAppSelector } from '../../../store/hooks';
import { selectMembersById } from '../../../store/live/liveSelectors';

/** Phones' reports, mails and keys do not wake the poll, as a change of member does. */
const REFRESH_MS = 15_000;

export function useTeamQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>
) {
  const focused = useIsFocused();
  const liveMembers = useAppSelector(selectMembersById);
  const query = useApiQuery(endpoint, input, {
    everyMs: focused ? REFRESH_MS : 0,
  });
  const { refetch } = query;
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, liveMembers, refetch]);
  return query;
}
