// Moves a map when its `fit` or `focus` asks, and otherwise leaves it where the user put it.
import { useEffect, useEffectEvent, useRef } from 'react';
import type { MapPoint, MapViewProps } from '../types';

interface Framing extends Pick<MapViewProps, 'fit' | 'focus'> {
  ready: boolean;
  onFrame: (points: readonly MapPoint[]) => void;
  onCentre: (point: MapPoint) => void;
}

export function useFraming({ ready, fit, focus, onFrame, onCentre }: Framing) {
  const framedKey = useRef<string>(null);
  const frame = useEffectEvent(onFrame);
  const centre = useEffectEvent(onCentre);
  const { lat, lng } = focus ?? {};

  useEffect(() => {
    if (!ready || !fit?.points.length || fit.key === framedKey.current) return;
    framedKey.current = fit.key;
    frame(fit.points);
  }, [ready, fit]);

  useEffect(() => {
    if (ready && lat !== undefined && lng !== undefined) centre({ lat, lng });
  }, [ready, lat, lng]);
}
