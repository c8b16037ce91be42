import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Video } from 'react-native-compressor';

import { limits } from '@/api/limits';

import type { MediaServices, MediaSource, PickedMedia } from '../MediaServices';
import { deleteMediaDirectory, moveToMediaDirectory } from './mediaDirectory';

/** The largest size that the server keeps. */
const MAX_PHOTO_EDGE = 1600;
const JPEG_QUALITY = 0.85;
/** 720p. The compressor then caps the bitrate at 1.7 Mbit/s, about 27 MB for two minutes. */
const MAX_VIDEO_EDGE = 1280;
const PROGRESS_STEP_PERCENT = 2;

function launchPicker(source: MediaSource, maxCount: number) {
  if (source === 'library') {
    return ImagePicker.launchImageLibraryAsync({
      mediaTypes: ['images', 'videos'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
      // Without this, iOS fails on a video that is stored only in iCloud.
      shouldDownloadFromNetwork: true,
    });
  }
  // Android's camera takes either a photo or a video, so each is a source of its own.
  return ImagePicker.launchCameraAsync({
    mediaTypes: source === 'videoCamera' ? 'videos' : 'images',
    videoMaxDuration: limits.maxVideoDurationSec,
  });
}

async function storePickedAsset(asset: ImagePicker.ImagePickerAsset): Promise<PickedMedia> {
  const { type, duration } = asset;
  // For an asset of unknown type, Android returns the user's original instead of a copy.
  const { uri } = type ? await moveToMediaDirectory(asset.uri) : asset;
  if (type !== 'video') return { kind: 'photo', uri, durationSec: null };
  return { kind: 'video', uri, durationSec: duration ? duration / 1000 : null };
}

export const nativeMediaServices: MediaServices = {
  async requestPermission(source) {
    const permission = await (source === 'library'
      ? ImagePicker.requestMediaLibraryPermissionsAsync()
      : ImagePicker.requestCameraPermissionsAsync());
    return permission.granted;
  },

  async pickMedia(source, maxCount) {
    const { assets } = await launchPicker(source, maxCount);
    return Promise.all(assets?.map(storePickedAsset) ?? []);
  },

  async downscalePhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The picker may report a size of 0, so the decoded image is measured.
    const original = await context.renderAsync();
    const longEdge = original.width >= original.height ? 'width' : 'height';
    context.resize({ [longEdge]: Math.min(original[longEdge], MAX_PHOTO_EDGE) });
    const resized = await context.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds about 50 MB that the JavaScript garbage collector does not see.
    [original, resized, context].forEach((sharedObject) => sharedObject.release());
    return moveToMediaDirectory(result.uri);
  },

  async compressVideo(uri, { onProgress, signal }) {
    let cancellationId = '';
    const cancelCompression = () => Video.cancelCompression(cancellationId);
    signal.addEventListener('abort', cancelCompression);
    try {
      const options = {
        maxSize: MAX_VIDEO_EDGE,
        progressDivider: PROGRESS_STEP_PERCENT,
        getCancellationId: (id: string) => (cancellationId = id),
      };
      return moveToMediaDirectory(await Video.compress(uri, options, onProgress));
    } finally {
      signal.removeEventListener('abort', cancelCompression);
    }
  },

  async uploadFile(uri, uploadUrl, { onProgress, signal }) {
    const { status } = await new File(uri).upload(uploadUrl, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': 'application/octet-stream' },
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
      signal,
    });
    if (status >= 300) throw new Error(`The upload was answered with status ${status}.`);
  },

  deleteLocalFiles: deleteMediaDirectory,
};
