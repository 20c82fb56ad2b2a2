import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactElement } from 'react';
import type { ViewfinderProps } from './Viewfinder';

const wishes = { facingMode: 'environment', width: { ideal: 1600 }, height: { ideal: 1200 } };

async function stillOf(video: HTMLVideoElement): Promise<string> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.95 }));
}

export function Viewfinder({ ref, onReady, onFault }: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  useImperativeHandle(ref, () => ({ capture: () => stillOf(video.current!) }));
  const fail = useEffectEvent((error: Error) =>
    onFault(error.name === 'NotAllowedError' ? 'cameraDenied' : 'cameraUnavailable'),
  );

  useEffect(() => {
    const opening = navigator.mediaDevices.getUserMedia({ video: wishes }).catch(fail);
    void opening.then(stream => {
      if (stream && video.current) video.current.srcObject = stream;
    });
    return () => void opening.then(stream => stream?.getTracks().forEach(track => track.stop()));
  }, []);

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  );
}
