import { useEffect, useEffectEvent, useRef } from 'react';
import type { ErrorReporter } from './frameProcessor';

const CHECK_INTERVAL_MS = 5000;

/**
 * Reports a camera that delivers no frame between two checks. VisionCamera raises no error when another app holds the
 * camera or the phone overheats. Call the returned function for each frame.
 */
export function useFrameTimeout(isExpectingFrames: boolean, onError: ErrorReporter): () => void {
  const hasReceivedFrameRef = useRef(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isExpectingFrames) return;
    const timerId = setInterval(() => {
      if (!hasReceivedFrameRef.current) reportError('cameraFailed', `Received no frame for ${CHECK_INTERVAL_MS} ms`);
      hasReceivedFrameRef.current = false;
    }, CHECK_INTERVAL_MS);
    return () => clearInterval(timerId);
  }, [isExpectingFrames]);

  return () => {
    hasReceivedFrameRef.current = true;
  };
}
