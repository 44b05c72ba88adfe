import { useRef, type ReactNode } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import type { SignaturePadProps } from '../types/media';

// The app draws the frame and the buttons.
const PAGE_STYLE = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; bottom: 0; }
  .m-signature-pad--footer { display: none; }
`;

export function SignaturePad({ inkColor, paperColor, onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<SignatureViewRef>(null);
  return (
    <SignatureCanvas
      ref={canvasRef}
      imageType="image/png"
      penColor={inkColor}
      backgroundColor={paperColor}
      webStyle={PAGE_STYLE}
      onEnd={() => canvasRef.current?.readSignature()}
      onOK={dataUri => onChange(dataUri.slice(dataUri.indexOf(',') + 1))}
    />
  );
}
