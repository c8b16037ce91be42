export type MediaSource = 'library' | 'photoCamera' | 'videoCamera';

export interface PickedMedia {
  kind: 'photo' | 'video';
  uri: string;
  /** Null for a photo, and for a video whose duration the picker could not read. */
  durationSec: number | null;
}

export interface LocalFile {
  uri: string;
  sizeBytes: number;
}

export interface TaskOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

export interface MediaServices {
  /** Asks for the permission that `source` needs. Resolves to whether it is granted. */
  requestPermission(source: MediaSource): Promise<boolean>;
  /** Resolves to an empty list when the user cancels. */
  pickMedia(source: MediaSource, maxCount: number): Promise<PickedMedia[]>;
  downscalePhoto(uri: string): Promise<LocalFile>;
  compressVideo(uri: string, options: TaskOptions): Promise<LocalFile>;
  /** Sends the file as the body of a PUT. Rejects unless the response is a success. */
  uploadFile(uri: string, uploadUrl: string, options: TaskOptions): Promise<void>;
  /** Deletes the app's copies of picked files, and the files prepared from them. */
  deleteLocalFiles(): void;
}
