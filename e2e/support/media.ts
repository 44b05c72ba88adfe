import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { pressByKey, translate } from './capture';
import { API_URL } from './environment';

/** The code that `scanBarcode` reads. */
export const SCANNED_CODE = 'SL-2209841';

const PDF_CONTENT = '%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n';

async function pressAndWaitUntilGone(page, key) {
  const button = page.getByRole('button', { name: await translate(page, key), exact: true });
  await button.click();
  await expect(button).toHaveCount(0);
}

/** Presses the shutter of an open `CameraSheet`. */
export function pressShutter(page) {
  return pressAndWaitUntilGone(page, 'media.camera.capture');
}

/** Adds a photo to the last `PhotoField`. */
export async function takePhoto(page) {
  await pressByKey(page, 'media.takePhoto');
  await pressShutter(page);
}

/** Reads `SCANNED_CODE` in an open `ScannerSheet`. */
export function scanBarcode(page) {
  return page.getByRole('button', { name: 'Simulate a scan' }).click();
}

/** Draws on the open signature pad. */
export async function drawStroke(page) {
  const pad = page.getByTestId('signature-pad');
  await pad.hover({ position: { x: 50, y: 150 } });
  const { x, y } = await pad.boundingBox();
  await page.mouse.down();
  const points = [
    [50, 150],
    [75, 60],
    [90, 130],
    [115, 70],
    [125, 155],
    [150, 115],
    [165, 145],
    [190, 110],
    [205, 140],
    [260, 120],
  ];
  for (const [offsetX, offsetY] of points) {
    await page.mouse.move(x + offsetX, y + offsetY);
  }
  await page.mouse.up();
}

/** Signs the last `SignatureField`. */
export async function drawSignature(page) {
  await pressByKey(page, 'media.signature.sign');
  await drawStroke(page);
  await pressAndWaitUntilGone(page, 'media.signature.use');
}

/** Draws a picture, or records a clip of a few frames, in the browser. */
async function renderMedia(page, kind) {
  const bytes = await page.evaluate(async isVideo => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 240 });
    const context = canvas.getContext('2d');
    const drawFrame = left => {
      context.fillStyle = '#BFDBFE';
      context.fillRect(0, 0, 320, 240);
      context.fillStyle = '#475569';
      context.fillRect(0, 170, 320, 70);
      context.fillStyle = '#152D5E';
      context.fillRect(left, 120, 120, 60);
    };
    drawFrame(100);
    const recordClip = async () => {
      const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
      const clip = new Promise(
        resolve => (recorder.ondataavailable = event => resolve(event.data)),
      );
      recorder.start();
      for (let left = 0; left < 180; left += 1) {
        drawFrame(left);
        await new Promise(requestAnimationFrame);
      }
      recorder.stop();
      return clip;
    };
    const blob = await (isVideo ? recordClip() : new Promise(resolve => canvas.toBlob(resolve)));
    return [...new Uint8Array(await blob.arrayBuffer())];
  }, kind === 'video');
  return Buffer.from(bytes);
}

export async function buildSampleFile(page, kind: 'image' | 'video' | 'pdf') {
  if (kind === 'pdf') {
    return { name: 'insurance.pdf', mimeType: 'application/pdf', buffer: Buffer.from(PDF_CONTENT) };
  }
  const buffer = await renderMedia(page, kind);
  return kind === 'image'
    ? { name: 'truck.png', mimeType: 'image/png', buffer }
    : { name: 'clip.mp4', mimeType: 'video/mp4', buffer };
}

/** Chooses `file` in the picker that a button opens: by default, that of the last empty `UploadField`. */
export async function chooseFile(page, file, buttonKey = 'media.upload.choose') {
  const chooser = page.waitForEvent('filechooser');
  await pressByKey(page, buttonKey);
  await (await chooser).setFiles(file);
}

/** Uploads a sample in the last empty `UploadField`, and waits until it is stored. */
export async function pickFile(page, kind: 'image' | 'video' | 'pdf') {
  const file = await buildSampleFile(page, kind);
  await chooseFile(page, file);
  await expect(page.getByText(file.name, { exact: true }).last()).toBeVisible();
}

/** Uploads a sample through the API, and returns its file ID. */
export async function createFile(page, session, kind: 'image' | 'video' | 'pdf') {
  const form = new FormData();
  form.append('file', new Blob([(await buildSampleFile(page, kind)).buffer]));
  const headers = { Authorization: `Bearer ${session.token}` };
  const response = await fetch(`${API_URL}/files?fileId=${randomUUID()}`, {
    method: 'POST',
    headers,
    body: form,
  });
  expect(response.status).toBe(200);
  return (await response.json()).id;
}

/** Returns the HTTP status of a download, for polling until an upload has arrived. */
export async function fetchFileStatus(session, fileId) {
  const response = await fetch(`${API_URL}/files/${fileId}`, {
    headers: { Authorization: `Bearer ${session.token}` },
  });
  await response.body?.cancel();
  return response.status;
}
