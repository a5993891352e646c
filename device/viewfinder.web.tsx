import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { readFrames } from './qrDecoder.web';
import type { ViewfinderProps } from './viewfinder';

const BACK_CAMERA = { video: { facingMode: 'environment', width: 1280, height: 720 } };

type Control = MediaTrackConstraintSet & { focusMode?: 'continuous'; torch?: boolean };

/** A camera that lacks a control refuses it, and still reads. */
function adjust(camera: MediaStreamTrack | undefined, control: Control): void {
  camera?.applyConstraints({ advanced: [control] }).catch(() => undefined);
}

/** Not expo-camera's web view, which looks only every 300 ms, on the main thread, and turns the autofocus off. */
export function Viewfinder({ isTorchOn, onCodes, onFailure }: ViewfinderProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [camera, setCamera] = useState<MediaStreamTrack>();
  const report = useEffectEvent(onCodes);
  const fail = useEffectEvent(onFailure);

  useEffect(() => {
    const showing = new AbortController();
    const { signal } = showing;
    async function show(video: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia(BACK_CAMERA);
      const [track] = stream.getVideoTracks();
      if (signal.aborted) return track?.stop();
      signal.addEventListener('abort', () => track?.stop());
      track?.addEventListener('ended', () => fail(), { signal });
      video.srcObject = stream;
      setCamera(track);
      await readFrames(video, (codes) => report(codes), signal);
    }
    if (videoRef.current) show(videoRef.current).catch(() => signal.aborted || fail());
    return () => showing.abort();
  }, []);

  useEffect(() => adjust(camera, { focusMode: 'continuous' }), [camera]);
  useEffect(() => adjust(camera, { torch: isTorchOn }), [camera, isTorchOn]);

  const facesUser = camera?.getSettings().facingMode !== 'environment';
  return (
    <video
      ref={videoRef}
      autoPlay
      playsInline
      muted
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facesUser ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
