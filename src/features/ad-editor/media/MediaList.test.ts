import { waitFor } from '@testing-library/react-native';

import { configureApiClient } from '@/api/client';
import { buildMedia } from '@/testing/adFixtures';
import {
  buildPickedVideo,
  compressedVideo,
  createFakeMediaServices,
  downscaledPhoto,
  pickedPhoto,
} from '@/testing/fakeMediaServices';
import { mockErrorResponse, mockResponse, TEST_API_URL } from '@/testing/mockServer';

import { createPickedItem, createReadyItem, type MediaItem } from './mediaItems';
import { MediaList } from './MediaList';
import { MediaUploader } from './MediaUploader';

const UPLOAD_URL = `${TEST_API_URL}/media/uploads/token`;

beforeAll(() => {
  configureApiClient({
    apiUrl: TEST_API_URL,
    deviceId: 'device',
    getSessionToken: () => 'token',
    onSessionRevoked: jest.fn(),
  });
});

function createList(items: MediaItem[] = []) {
  const services = createFakeMediaServices();
  const reservations = mockResponse('post', '/media', { id: '7', uploadUrl: UPLOAD_URL }, 201);
  const deletions = mockResponse('delete', '/media/7');
  mockResponse('post', '/media/7/complete', buildMedia({ id: '7' }));
  const list = new MediaList(items, new MediaUploader(services, async () => '10'));
  return { list, services, reservations, deletions };
}

test('a photo is downscaled, and the smaller file is uploaded', async () => {
  const { list, services } = createList();

  list.addSelection([pickedPhoto]);
  await list.waitForUploads();

  expect(services.uploadFile.mock.calls[0]?.slice(0, 2)).toEqual([downscaledPhoto.uri, UPLOAD_URL]);
  expect(list.getItems()).toMatchObject([{ status: 'ready', mediaId: '7' }]);
});

test('a 90 s camera video is accepted at its compressed size, whatever its original size', async () => {
  const { list, reservations } = createList();

  list.addSelection([buildPickedVideo(90)]);
  await list.waitForUploads();

  expect(reservations).toMatchObject([
    { body: { adId: '10', kind: 'video', sizeBytes: compressedVideo.sizeBytes } },
  ]);
  expect(list.getItems()).toMatchObject([{ status: 'ready' }]);
});

test('a 130 s camera video gets the duration message before compression or upload', () => {
  const { list, services } = createList();

  const refusals = list.addSelection([buildPickedVideo(130)]);

  expect(refusals).toEqual([expect.stringContaining('2:10')]);
  expect(services.compressVideo).not.toHaveBeenCalled();
  expect(list.getItems()).toEqual([]);
});

test.each([0.4, 120.9])('a video of %d s is accepted', async (durationSec) => {
  const { list } = createList();

  list.addSelection([buildPickedVideo(durationSec)]);
  await list.waitForUploads();

  expect(list.getItems()).toMatchObject([{ status: 'ready' }]);
});

test('a video over 100 MB after compression is refused with its size before upload', async () => {
  const { list, services, reservations } = createList();
  services.compressVideo.mockResolvedValue({ ...compressedVideo, sizeBytes: 112_000_000 });

  list.addSelection([buildPickedVideo(90)]);
  await list.waitForUploads();

  expect(list.getItems()[0]?.failure).toEqual({
    message: expect.stringContaining('112'),
    canRetry: false,
  });
  expect(reservations).toEqual([]);
});

test("a video that the server measures as too long shows the server's cause", async () => {
  const { list } = createList();
  mockErrorResponse('post', '/media/7/complete', 422, { code: 'video_too_long' });

  list.addSelection([buildPickedVideo(60)]);
  await list.waitForUploads();

  expect(list.getItems()[0]?.failure).toEqual({
    message: expect.stringContaining('أطول من دقيقتين'),
    canRetry: false,
  });
});

test('items beyond 10 photos and one video are refused, and the rest are added', async () => {
  const { list } = createList();

  const refusals = list.addSelection([
    ...Array(12).fill(pickedPhoto),
    ...Array(2).fill(buildPickedVideo(30)),
  ]);
  await list.waitForUploads();

  expect(list.getItems()).toHaveLength(11);
  expect(refusals).toEqual([expect.stringContaining('10'), expect.stringContaining('لفيديو واحد')]);
});

test('a retry frees the earlier slot and does not compress again', async () => {
  const { list, services, deletions } = createList();
  services.uploadFile.mockRejectedValueOnce(new Error('Connection lost.'));
  list.addSelection([buildPickedVideo(90)]);
  await list.waitForUploads();

  list.getItems().forEach((item) => list.startUpload(item));

  await list.waitForUploads();
  expect(list.getItems()).toMatchObject([{ status: 'ready' }]);
  expect(deletions).toHaveLength(1);
  expect(services.compressVideo).toHaveBeenCalledTimes(1);
});

test('removing an item during its upload aborts it and frees its slot', async () => {
  const { list, services, deletions } = createList();
  services.uploadFile.mockImplementation(
    (_uri, _url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  list.addSelection([pickedPhoto]);
  await waitFor(() => expect(services.uploadFile).toHaveBeenCalled());

  await list.removeItem(list.getItems()[0]!.key);

  expect(list.getItems()).toEqual([]);
  expect(deletions).toHaveLength(1);
});

test('an item stays when the server refuses to delete it', async () => {
  const item = createReadyItem(buildMedia({ id: '7' }));
  const { list } = createList([item]);
  mockErrorResponse('delete', '/media/7', 409, { code: 'last_media_item' });

  await expect(list.removeItem(item.key)).rejects.toMatchObject({ code: 'last_media_item' });

  expect(list.getItems()).toEqual([item]);
});

test('an upload that was running when the process ended is resumed', async () => {
  const { list } = createList([{ ...createPickedItem(pickedPhoto), status: 'uploading' }]);

  list.resumeUploads();
  await list.waitForUploads();

  expect(list.getItems()).toMatchObject([{ status: 'ready' }]);
});

test('an upload whose file did not reach the server can be retried', async () => {
  const { list } = createList();
  mockErrorResponse('post', '/media/7/complete', 422, { code: 'upload_missing' });

  list.addSelection([pickedPhoto]);
  await list.waitForUploads();

  expect(list.getItems()[0]?.failure?.canRetry).toBe(true);
});

test('an upload that is aborted during its reservation frees the slot', async () => {
  const { list, deletions } = createList();
  list.subscribe(() => {
    if (list.getItems()[0]?.status === 'uploading') list.abortUploads();
  });

  list.addSelection([buildPickedVideo(30)]);
  await list.waitForUploads();

  expect(deletions).toHaveLength(1);
});
