import ImageResizer from '@bam.tech/react-native-image-resizer';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { viewDocument } from '@react-native-documents/viewer';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { useCameraDevice } from 'react-native-vision-camera';
import { createMediaServices } from './media';

/** Returns a component that renders a view with the given props, and whose ref has `methods`. */
function mockNativeComponent(methods = {}) {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return function NativeComponent({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      ...methods,
      readSignature: () => props.onOK('data:image/png;base64,QUJD'),
    }));
    return <View testID="native" {...props} />;
  };
}

jest.mock('react-native-fs', () => ({}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
}));
jest.mock('@react-native-documents/viewer', () => ({ viewDocument: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'com.adobe.pdf', images: 'image/*' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));
jest.mock('react-native-signature-canvas', () => mockNativeComponent());
jest.mock('react-native-video', () => mockNativeComponent());
jest.mock('react-native-vision-camera', () => ({
  Camera: mockNativeComponent({ takePhoto: async () => ({ path: '/caches/photo.jpg' }) }),
  useCameraDevice: jest.fn(() => ({ hasTorch: true })),
  useCodeScanner: options => options,
}));

const media = createMediaServices();
const { Camera, SignaturePad, VideoPlayer } = media;
const getNativeProps = () => screen.getByTestId('native').props;

it('returns a local copy of the picked file', async () => {
  pick.mockResolvedValue([
    { uri: 'content://1', name: 'permit.pdf', type: 'application/pdf', size: 9 },
  ]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///permit.pdf' }]);

  const file = await media.pickFile(['pdf']);

  expect(pick).toHaveBeenCalledWith({ type: ['com.adobe.pdf'] });
  expect(file).toEqual({
    uri: 'file:///permit.pdf',
    name: 'permit.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 9,
  });
});

it('returns no file when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await media.pickFile(['pdf'])).toBeUndefined();
});

describe('a photo or a video', () => {
  afterEach(() => jest.restoreAllMocks());

  it('comes from the photo library on iOS', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///1.jpg', fileName: '1.jpg', type: 'image/jpg', fileSize: 9 }],
    });

    expect(await media.pickFile(['image'])).toEqual({
      uri: 'file:///1.jpg',
      name: '1.jpg',
      mimeType: 'image/jpg',
      sizeBytes: 9,
    });
  });

  it.each([
    [['image'], 'photo'],
    [['video'], 'video'],
    [['image', 'video'], 'mixed'],
  ])('of the kinds %j opens the library for %s', async (kinds, mediaType) => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    await media.pickFile(kinds);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(expect.objectContaining({ mediaType }));
  });

  it('is undefined when the library is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await media.pickFile(['image'])).toBeUndefined();
  });

  it('rejects when the library fails', async () => {
    launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'disk full' });

    await expect(media.pickFile(['image'])).rejects.toThrow('disk full');
  });

  it('comes from the document picker on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    await media.pickFile(['image']);

    expect(pick).toHaveBeenLastCalledWith({ type: ['image/*'] });
  });
});

it('opens the viewer under the title of the document', async () => {
  await media.viewDocument({ uri: 'file:///1.pdf', mimeType: 'application/pdf', title: 'Permit' });

  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///1.pdf',
    mimeType: 'application/pdf',
    headerTitle: 'Permit',
  });
});

it('scales an image down to a JPEG without metadata', async () => {
  await media.resizeImage({ uri: 'file:///large.heic' }, 1920);

  expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
    'file:///large.heic',
    1920,
    1920,
    'JPEG',
    80,
    0,
    undefined,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});

it('returns a photo as a file URI', async () => {
  const cameraRef = createRef();
  render(<Camera ref={cameraRef} />);

  expect(await cameraRef.current.takePhoto()).toEqual({
    uri: 'file:///caches/photo.jpg',
    mimeType: 'image/jpeg',
  });
});

it('reports the first code that has a value', () => {
  const onScanned = jest.fn();
  render(<Camera onScanned={onScanned} />);

  getNativeProps().codeScanner.onCodeScanned([{}, { value: 'SL-1' }]);

  expect(onScanned).toHaveBeenCalledWith('SL-1');
});

it('reports a phone without a camera', () => {
  const onError = jest.fn();
  useCameraDevice.mockReturnValueOnce(undefined);

  render(<Camera onError={onError} />);

  expect(onError).toHaveBeenCalled();
});

it('reports the signature as base64 after a stroke', () => {
  const onChange = jest.fn();
  render(<SignaturePad onChange={onChange} />);

  getNativeProps().onEnd();

  expect(onChange).toHaveBeenCalledWith('QUJD');
});

it('streams a video with its headers', () => {
  const source = { uri: 'https://api.test/files/1', headers: { Authorization: 'Bearer token' } };

  render(<VideoPlayer source={source} />);

  expect(getNativeProps()).toMatchObject({ source, controls: true });
});
