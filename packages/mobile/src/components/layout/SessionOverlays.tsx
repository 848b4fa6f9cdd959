// Takes down toasts and questions when their session ends, as they name its tasks and act in its name.
import { useEffect } from 'react';
import { useAppDispatch } from '../../store/hooks';
import { selectMember } from '../../store/session/sessionSlice';
import { useOverlayActions } from '../../context/overlayContext';

export default function SessionOverlays() {
  const dispatch = useAppDispatch();
  const { clear } = useOverlayActions();
  // A listener runs at once, which spares a toast that tells of the ending itself.
  useEffect(
    () =>
      dispatch((_, __, { listen }) =>
        listen({
          predicate: (_action, state, before) =>
            state.session.token !== before.session.token ||
            selectMember(state)?.role !== selectMember(before)?.role,
          effect: clear,
        })
      ),
    [clear, dispatch]
  );
  return null;
}
