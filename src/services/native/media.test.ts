import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Video } from 'react-native-compressor';

import { nativeMediaServices } from './media';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('./mediaDirectory', () => ({
  moveToMediaDirectory: async (uri: string) => ({
    uri: uri.replace('file:///', 'file:///ad-media/'),
    sizeBytes: 1234,
  }),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn().mockResolvedValue({ granted: false }),
  requestMediaLibraryPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  launchCameraAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

const upload = jest.fn();

function createTaskOptions(signal = new AbortController().signal) {
  return { onProgress: jest.fn(), signal };
}

function mockDecodedPhoto(width: number, height: number) {
  const image = {
    width,
    height,
    saveAsync: async () => ({ uri: 'file:///small.jpg' }),
    release: jest.fn(),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return context;
}

beforeEach(() => {
  (File as unknown as jest.Mock).mockImplementation(() => ({ upload }));
});

test.each([
  ['library', true],
  ['photoCamera', false],
  ['videoCamera', false],
] as const)('the source %s asks for its own permission', async (source, expected) => {
  expect(await nativeMediaServices.requestPermission(source)).toBe(expected);
});

test("a video's duration is converted from milliseconds", async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { type: 'video', uri: 'file:///a.mov', duration: 90_500, width: 0, height: 0 },
      { type: 'image', uri: 'file:///b.heic', width: 0, height: 0 },
    ],
  });

  expect(await nativeMediaServices.pickMedia('library', 11)).toEqual([
    { kind: 'video', uri: 'file:///ad-media/a.mov', durationSec: 90.5 },
    { kind: 'photo', uri: 'file:///ad-media/b.heic', durationSec: null },
  ]);
});

test("the user's original of an asset of unknown type is not moved", async () => {
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ type: null, uri: 'file:///original', width: 0, height: 0 }],
  });

  const [picked] = await nativeMediaServices.pickMedia('library', 11);

  expect(picked?.uri).toBe('file:///original');
});

test('a cancelled picker gives no items', async () => {
  expect(await nativeMediaServices.pickMedia('photoCamera', 1)).toEqual([]);
});

test('the camera stops a recording at two minutes', async () => {
  await nativeMediaServices.pickMedia('videoCamera', 1);

  expect(ImagePicker.launchCameraAsync).toHaveBeenLastCalledWith({
    mediaTypes: 'videos',
    videoMaxDuration: 120,
  });
});

test.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
  [800, 600, { width: 800 }],
])('a photo of %i by %i is resized to %o', async (width, height, expectedSize) => {
  const context = mockDecodedPhoto(width, height);

  const file = await nativeMediaServices.downscalePhoto('file:///b.heic');

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
  expect(file).toEqual({ uri: 'file:///ad-media/small.jpg', sizeBytes: 1234 });
});

test('a video is compressed to 720p', async () => {
  jest.mocked(Video.compress).mockResolvedValue('file:///small.mp4');
  const options = createTaskOptions();

  const file = await nativeMediaServices.compressVideo('file:///a.mov', options);

  expect(Video.compress).toHaveBeenLastCalledWith(
    'file:///a.mov',
    expect.objectContaining({ maxSize: 1280 }),
    options.onProgress,
  );
  expect(file).toEqual({ uri: 'file:///ad-media/small.mp4', sizeBytes: 1234 });
});

test('aborting cancels the running compression', () => {
  jest.mocked(Video.compress).mockImplementation((_uri, options) => {
    options?.getCancellationId?.('compression-1');
    return new Promise(() => {});
  });
  const controller = new AbortController();
  void nativeMediaServices.compressVideo('file:///a.mov', createTaskOptions(controller.signal));

  controller.abort();

  expect(Video.cancelCompression).toHaveBeenCalledWith('compression-1');
});

test('an upload is a PUT that reports its progress as a fraction', async () => {
  upload.mockImplementation(async (_url, { onProgress }) => {
    onProgress({ bytesSent: 25, totalBytes: 100 });
    return { status: 204 };
  });
  const options = createTaskOptions();

  await nativeMediaServices.uploadFile('file:///small.jpg', 'https://api.test/upload', options);

  expect(upload).toHaveBeenLastCalledWith(
    'https://api.test/upload',
    expect.objectContaining({ httpMethod: 'PUT', signal: options.signal }),
  );
  expect(options.onProgress).toHaveBeenCalledWith(0.25);
});

test('an upload that is answered with an error status rejects', async () => {
  upload.mockResolvedValue({ status: 413 });

  await expect(
    nativeMediaServices.uploadFile('file:///a.jpg', 'https://api.test/upload', createTaskOptions()),
  ).rejects.toThrow('413');
});
