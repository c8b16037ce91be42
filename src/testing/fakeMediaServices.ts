import type { MediaServices, PickedMedia } from '@/services/MediaServices';

export const pickedPhoto: PickedMedia = {
  kind: 'photo',
  uri: 'file:///picked/photo.heic',
  durationSec: null,
};

export function buildPickedVideo(durationSec: number): PickedMedia {
  return { kind: 'video', uri: 'file:///picked/video.mov', durationSec };
}

export const downscaledPhoto = { uri: 'file:///cache/photo.jpg', sizeBytes: 400_000 };
export const compressedVideo = { uri: 'file:///cache/video.mp4', sizeBytes: 20_000_000 };

/** A phone that grants access, picks one photo and uploads without failure. */
export function createFakeMediaServices(): jest.Mocked<MediaServices> {
  return {
    requestPermission: jest.fn().mockResolvedValue(true),
    pickMedia: jest.fn().mockResolvedValue([pickedPhoto]),
    downscalePhoto: jest.fn().mockResolvedValue(downscaledPhoto),
    compressVideo: jest.fn().mockResolvedValue(compressedVideo),
    uploadFile: jest.fn().mockResolvedValue(undefined),
    deleteLocalFiles: jest.fn(),
  };
}
