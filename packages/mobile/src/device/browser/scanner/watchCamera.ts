// Shows the rear camera in a video element, and reads its frames one at a time.
import type { ScannerProps } from '../../types';

const CAMERA = {
  video: { facingMode: 'environment', width: 1280, height: 720 },
};
const PAUSE_MS = 80;
const REPEAT_MS = 400;

function readFrames(
  video: HTMLVideoElement,
  reader: Worker,
  signal: AbortSignal
) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  const sendSoon = () => void setTimeout(sendFrame, PAUSE_MS);
  function sendFrame() {
    const { videoWidth: width, videoHeight: height } = video;
    if (signal.aborted) return;
    if (width === 0) return sendSoon();
    Object.assign(canvas, { width, height });
    context.drawImage(video, 0, 0);
    const frame = context.getImageData(0, 0, width, height);
    reader.postMessage(frame, [frame.data.buffer]);
  }
  reader.addEventListener('message', sendSoon);
  sendFrame();
}

/** What was last read counts as in view until the next frame has been, however long a slow phone takes. */
function reportCodes(
  reader: Worker,
  onScan: ScannerProps['onScan'],
  signal: AbortSignal
) {
  let inView: string[] = [];
  const report = () => inView.forEach(code => onScan(code));
  const repeating = setInterval(report, REPEAT_MS);
  signal.addEventListener('abort', () => clearInterval(repeating));
  reader.addEventListener('message', ({ data }: MessageEvent<string[]>) => {
    inView = data;
    report();
  });
}

/** Runs until the signal aborts. */
export async function watchCamera(
  video: HTMLVideoElement,
  { onScan, onStateChange }: Pick<ScannerProps, 'onScan' | 'onStateChange'>,
  signal: AbortSignal
) {
  const reader = new Worker(new URL('./barcodes.worker.ts', import.meta.url), {
    type: 'module',
  });
  signal.addEventListener('abort', () => reader.terminate());
  reader.addEventListener('error', () =>
    onStateChange({ status: 'unavailable' })
  );
  reportCodes(reader, onScan, signal);
  try {
    const stream = await navigator.mediaDevices.getUserMedia(CAMERA);
    const track = stream.getVideoTracks()[0]!;
    if (signal.aborted) return track.stop();
    signal.addEventListener('abort', () => track.stop());
    track.addEventListener('ended', () =>
      onStateChange({ status: 'unavailable' })
    );
    video.srcObject = stream;
    onStateChange({
      status: 'ready',
      hasTorch: 'torch' in track.getSettings(),
    });
    readFrames(video, reader, signal);
  } catch (error) {
    const denied =
      error instanceof DOMException && error.name === 'NotAllowedError';
    onStateChange({ status: denied ? 'denied' : 'unavailable' });
  }
}

export function setTorch(video: HTMLVideoElement, torch: boolean) {
  const [track] =
    (video.srcObject as MediaStream | null)?.getVideoTracks() ?? [];
  return track?.applyConstraints({
    advanced: [{ torch } as MediaTrackConstraintSet],
  });
}
