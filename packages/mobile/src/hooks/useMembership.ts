// The signed-in member and their organisation, for screens that only members reach.
import { useState } from 'react';
import { useAppSelector } from '../store/hooks';
import {
  selectAccount,
  selectMember,
  selectOrganisation,
} from '../store/session/sessionSlice';
import type { RootState } from '../store/types';

// A screen may draw once more on its way out after sign-out.
function useLastKnown<Value>(select: (state: RootState) => Value | null) {
  const current = useAppSelector(select);
  const [first] = useState(current);
  const value = current ?? first;
  if (!value) throw new Error('This screen needs a signed-in member.');
  return value;
}

export const useAccount = () => useLastKnown(selectAccount);
export const useMember = () => useLastKnown(selectMember);
export const useOrganisation = () => useLastKnown(selectOrganisation);
