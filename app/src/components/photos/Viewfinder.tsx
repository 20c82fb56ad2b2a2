import { useImperativeHandle, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, usePhotoOutput } from 'react-native-vision-camera';
import type { SourceFault } from '../../services/photos/sources.service';

export interface Shutter {
  /** Resolves to the address of a temporary file. */
  capture: () => Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady: () => void;
  onFault: (fault: SourceFault) => void;
}

/** The camera runs for as long as this is mounted. */
export function Viewfinder({ ref, onReady, onFault }: ViewfinderProps): ReactElement | null {
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  const output = usePhotoOutput({ containerFormat: 'jpeg' });
  const outputs = useMemo(() => [output], [output]);
  useImperativeHandle(ref, () => ({
    capture: async () => `file://${(await output.capturePhotoToFile({}, {})).filePath}`,
  }));
  const device = back ?? front;
  if (!device) return null;
  return (
    <Camera
      isActive
      device={device}
      outputs={outputs}
      resizeMode="cover"
      // Android's faster surface ignores rounded corners and scrolling.
      implementationMode="compatible"
      onStarted={onReady}
      onError={() => onFault('cameraUnavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
