import { create } from 'axios';
import { type ImagePickerAsset, launchImageLibraryAsync, type MediaType } from 'expo-image-picker';

import type { LocalFile, MediaServices, MediaSource, PickedMedia } from '@/services/MediaServices';

const MEDIA_TYPES: Record<MediaSource, MediaType[]> = {
  library: ['images', 'videos'],
  photoCamera: ['images'],
  videoCamera: ['videos'],
};

const uploadClient = create({ headers: { 'Content-Type': 'application/octet-stream' } });

function toPickedMedia({ type, uri, duration }: ImagePickerAsset): PickedMedia {
  if (type !== 'video') return { kind: 'photo', uri, durationSec: null };
  // A browser reports seconds, and 0 for a video that it cannot decode.
  return { kind: 'video', uri, durationSec: duration || null };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function measureFile(uri: string): Promise<LocalFile> {
  return { uri, sizeBytes: (await readBlob(uri)).size };
}

/** Every source opens the browser's file chooser, and files are uploaded as they are. */
export const fakeMediaServices: MediaServices = {
  // End-to-end tests store this key to act as a user who denies access.
  requestPermission: async () => sessionStorage.getItem('media-permission') !== 'denied',

  async pickMedia(source) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: MEDIA_TYPES[source],
      allowsMultipleSelection: source === 'library',
    });
    return assets?.map(toPickedMedia) ?? [];
  },

  downscalePhoto: measureFile,
  compressVideo: measureFile,

  async uploadFile(uri, uploadUrl, { onProgress, signal }) {
    await uploadClient.put(uploadUrl, await readBlob(uri), {
      onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
      signal,
    });
  },

  // A browser makes no copy of a chosen file.
  deleteLocalFiles() {},
};
