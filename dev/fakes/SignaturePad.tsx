import { useEffect, useRef, type CSSProperties, type PointerEvent, type ReactNode } from 'react';
import type { SignaturePadProps } from '../../src/native/types/media';

const CANVAS_STYLE: CSSProperties = { width: '100%', height: '100%', touchAction: 'none' };

export function SignaturePad({ inkColor, paperColor, onChange }: SignaturePadProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  useEffect(() => {
    const canvas = canvasRef.current;
    if (canvas) {
      Object.assign(canvas, { width: canvas.clientWidth, height: canvas.clientHeight });
      const context = canvas.getContext('2d')!;
      Object.assign(context, {
        fillStyle: paperColor,
        strokeStyle: inkColor,
        lineWidth: 2.5,
        lineJoin: 'round',
      });
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
  }, [inkColor, paperColor]);

  const startStroke = ({ currentTarget, pointerId }: PointerEvent<HTMLCanvasElement>): void => {
    currentTarget.setPointerCapture(pointerId);
    currentTarget.getContext('2d')!.beginPath();
  };
  const extendStroke = ({
    currentTarget,
    buttons,
    nativeEvent,
  }: PointerEvent<HTMLCanvasElement>): void => {
    if (buttons > 0) {
      const context = currentTarget.getContext('2d')!;
      context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
      context.stroke();
    }
  };
  return (
    <canvas
      ref={canvasRef}
      data-testid="signature-pad"
      style={CANVAS_STYLE}
      onPointerDown={startStroke}
      onPointerMove={extendStroke}
      onPointerUp={({ currentTarget }) =>
        onChange(currentTarget.toDataURL('image/png').split(',')[1])
      }
    />
  );
}
