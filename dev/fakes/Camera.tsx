import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentType,
  type CSSProperties,
  type ReactNode,
} from 'react';
import type { CameraProps } from '../../src/native/types/media';
import type { Simulator } from '../Simulator';

const SCANNED_CODE = 'SL-2209841';
const WIDTH = 480;
const HEIGHT = 640;
const FILL_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  padding: 0,
  border: 0,
  left: 0,
  top: 0,
};

function fillRectangle(
  context: CanvasRenderingContext2D,
  color: string,
  ...bounds: [number, number, number, number]
): void {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

/** Draws boxes on a pallet inside a trailer. */
function drawCargo(context: CanvasRenderingContext2D): void {
  fillRectangle(context, '#64748B', 0, 0, WIDTH, HEIGHT);
  for (let left = 20; left < WIDTH; left += 60) {
    fillRectangle(context, '#56657B', left, 0, 8, HEIGHT);
  }
  fillRectangle(context, '#334155', 0, 450, WIDTH, 190);
  fillRectangle(context, '#92623A', 60, 470, 360, 14);
  [60, 220, 380].forEach(left => fillRectangle(context, '#744A28', left, 484, 40, 24));
  const boxOrigins = [
    [72, 350],
    [186, 350],
    [300, 350],
    [126, 228],
    [240, 228],
  ];
  for (const [left, top] of boxOrigins) {
    fillRectangle(context, '#D6A468', left, top, 108, 118);
    fillRectangle(context, '#EBCB9B', left + 44, top, 20, 46);
    fillRectangle(context, '#F8FAFC', left + 12, top + 76, 44, 28);
  }
}

function drawBarcode(context: CanvasRenderingContext2D): void {
  fillRectangle(context, '#D6A468', 0, 0, WIDTH, HEIGHT);
  fillRectangle(context, '#FFFFFF', 110, 240, 260, 160);
  for (let index = 0; index < 28; index += 1) {
    fillRectangle(context, '#0F172A', 130 + index * 8, 258, 2 + ((index * index) % 5), 84);
  }
  context.textAlign = 'center';
  context.font = '18px monospace';
  context.fillText(SCANNED_CODE, WIDTH / 2, 366);
  context.font = '13px sans-serif';
  context.fillText('Click to simulate a scan', WIDTH / 2, 388);
}

function WorkingCamera({ ref, onScanned, onReady }: CameraProps): ReactNode {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const drawScene = onScanned ? drawBarcode : drawCargo;
  useEffect(() => {
    // Jest renders no DOM node.
    const context = canvasRef.current?.getContext('2d');
    if (context) {
      drawScene(context);
    }
    onReady();
  }, [drawScene, onReady]);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({
      uri: canvasRef.current!.toDataURL('image/jpeg', 0.7),
      mimeType: 'image/jpeg',
    }),
  }));
  const canvas = <canvas ref={canvasRef} width={WIDTH} height={HEIGHT} style={FILL_STYLE} />;
  return onScanned ? (
    <button aria-label="Simulate a scan" style={FILL_STYLE} onClick={() => onScanned(SCANNED_CODE)}>
      {canvas}
    </button>
  ) : (
    canvas
  );
}

function FailingCamera({ onError }: CameraProps): ReactNode {
  useEffect(() => onError(), [onError]);
  return null;
}

export function createCamera(simulator: Simulator): ComponentType<CameraProps> {
  return function Camera(props) {
    return simulator.state.isCameraWorking ? (
      <WorkingCamera {...props} />
    ) : (
      <FailingCamera {...props} />
    );
  };
}
