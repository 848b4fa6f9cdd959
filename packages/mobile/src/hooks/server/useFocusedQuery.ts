// Reads what the poll does not bring, and keeps it fresh while the screen is in view.
import { useIsFocused } from '@react-navigation/native';
import type { Endpoint, EndpointInput } from '@vanward/shared';
import { useEffect } from 'react';
import { useApiQuery } from './useApiQuery';
import { useAppSelector } from '../../store/hooks';
import { selectMembersById } from '../../store/live/liveSelectors';

/** Phones' reports, mails, keys and clients do not wake the poll, as a change of member does. */
const REFRESH_MS = 15_000;

export function useFocusedQuery<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  options: { keepPrevious?: boolean } = {}
) {
  const focused = useIsFocused();
  const liveMembers = useAppSelector(selectMembersById);
  const query = useApiQuery(endpoint, input, {
    ...options,
    everyMs: focused ? REFRESH_MS : 0,
  });
  const { refetch } = query;
  useEffect(() => {
    if (focused) void refetch();
  }, [focused, liveMembers, refetch]);
  return query;
}
