import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DepthViewHandle } from '@/device/depthCapture/types';
import { CaptureSession, INITIAL_CAPTURE_PROGRESS } from '@/domain/scan/captureSession';

import { useDevice } from './useServices';

/** The pause between two frames, in which the JavaScript thread handles touches and rendering. */
const POLL_DELAY_MS = 60;
const CHECKPOINT_INTERVAL_MS = 3000;

interface DepthCaptureOptions {
  isRecording: boolean;
  /** Called every few seconds while the scan grows, and when the app leaves the foreground. */
  onCheckpoint(records: Float32Array): void;
  onError(error: unknown): void;
}

/** Pulls frames from the view of `viewRef`, one at a time, and fuses them. */
export function useDepthCapture({ isRecording, onCheckpoint, onError }: DepthCaptureOptions) {
  const { appState, keepAwake } = useDevice();
  const viewRef = useRef<DepthViewHandle>(null);
  const [session] = useState(() => new CaptureSession());
  const [progress, setProgress] = useState(INITIAL_CAPTURE_PROGRESS);
  const notifyCheckpoint = useEffectEvent(onCheckpoint);
  const notifyError = useEffectEvent(onError);

  useEffect(() => keepAwake.activate(), [keepAwake]);

  useEffect(() => {
    if (!isRecording) return;
    let isCancelled = false;
    let timer = setTimeout(pollFrame);

    async function pollFrame() {
      try {
        const reading = await viewRef.current?.acquireReading();
        if (isCancelled) return;
        if (reading) setProgress(session.processReading(reading));
        timer = setTimeout(pollFrame, POLL_DELAY_MS);
      } catch (error) {
        if (!isCancelled) notifyError(error);
      }
    }
    return () => {
      isCancelled = true;
      clearTimeout(timer);
    };
  }, [isRecording, session]);

  useEffect(() => {
    if (!isRecording) return;
    let storedVoxelCount = 0;

    function checkpointChanges() {
      if (session.progress.voxelCount === storedVoxelCount) return;
      storedVoxelCount = session.progress.voxelCount;
      notifyCheckpoint(session.getVoxelRecords());
    }
    const timer = setInterval(checkpointChanges, CHECKPOINT_INTERVAL_MS);
    const unsubscribe = appState.subscribe(checkpointChanges);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [isRecording, session, appState]);

  return { viewRef, progress, getVoxelRecords: () => session.getVoxelRecords() };
}
