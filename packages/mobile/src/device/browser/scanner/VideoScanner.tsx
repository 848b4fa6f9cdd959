// The browser's camera as a barcode scanner.
import { useEffect, useRef } from 'react';
import { useStableHandler } from '../../../hooks/useStableHandler';
import type { ScannerProps } from '../../types';
import { setTorch, watchCamera } from './watchCamera';

const FILL = { width: '100%', height: '100%', objectFit: 'cover' } as const;

export default function VideoScanner({
  torch,
  accessibilityLabel,
  ...events
}: ScannerProps) {
  const video = useRef<HTMLVideoElement>(null);
  const onScan = useStableHandler(events.onScan);
  const onStateChange = useStableHandler(events.onStateChange);

  useEffect(() => {
    const watching = new AbortController();
    void watchCamera(
      video.current!,
      { onScan, onStateChange },
      watching.signal
    );
    return () => watching.abort();
  }, [onScan, onStateChange]);
  useEffect(() => void setTorch(video.current!, torch), [torch]);

  return (
    <video
      ref={video}
      aria-label={accessibilityLabel}
      autoPlay
      muted
      playsInline
      style={FILL}
    />
  );
}
