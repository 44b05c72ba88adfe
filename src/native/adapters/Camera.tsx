import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCodeScanner,
  type CodeType,
} from 'react-native-vision-camera';
import type { CameraProps } from '../types/media';
import { lifecycle } from './lifecycle';

const CODE_TYPES: CodeType[] = [
  'code-128',
  'code-39',
  'ean-13',
  'itf',
  'qr',
  'data-matrix',
  'pdf-417',
];

export function Camera({ ref, isTorchOn, onScanned, onReady, onError }: CameraProps): ReactNode {
  const cameraRef = useRef<VisionCamera>(null);
  const device = useCameraDevice('back');
  const [isForeground, setIsForeground] = useState(lifecycle.isForeground);
  const codeScanner = useCodeScanner({
    codeTypes: CODE_TYPES,
    onCodeScanned(codes) {
      const value = codes.find(code => code.value)?.value;
      if (value) {
        onScanned?.(value);
      }
    },
  });
  useEffect(() => lifecycle.subscribe(setIsForeground), []);
  useEffect(() => {
    if (!device) {
      onError();
    }
  }, [device, onError]);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { path } = await cameraRef.current!.takePhoto();
      // iOS returns a URI and Android a path.
      return { uri: path.startsWith('file://') ? path : `file://${path}`, mimeType: 'image/jpeg' };
    },
  }));

  return device ? (
    <VisionCamera
      ref={cameraRef}
      device={device}
      isActive={isForeground}
      photo={!onScanned}
      codeScanner={onScanned && codeScanner}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      enableZoomGesture
      androidPreviewViewType="texture-view"
      onInitialized={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
