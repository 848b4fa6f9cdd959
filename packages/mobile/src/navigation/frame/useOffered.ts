// The destinations to offer: an extra's only while it is in use, or on screen.
import { shallowEqual } from 'react-redux';
import { isInUse } from '../../hooks/useInUse';
import { useAppSelector } from '../../store/hooks';
import type { Destination } from './DestinationLink';

export const useOffered = (all: readonly Destination[], current?: string) =>
  useAppSelector(
    state =>
      all.filter(
        ({ screen, extra }) =>
          !extra || screen === current || isInUse(state, extra)
      ),
    shallowEqual
  );
