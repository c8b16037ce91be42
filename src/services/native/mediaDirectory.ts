import { Directory, File, Paths } from 'expo-file-system';

import type { LocalFile } from '../MediaServices';

// The picker, the image manipulator and the compressor each write to a directory of their own
// choice. Their files are moved here, so that sign-out can delete all of them.
function getMediaDirectory(): Directory {
  return new Directory(Paths.cache, 'ad-media');
}

/** `uri` must have a unique file name, as every one of those libraries generates. */
export async function moveToMediaDirectory(uri: string): Promise<LocalFile> {
  const directory = getMediaDirectory();
  directory.create({ idempotent: true });
  const source = new File(uri);
  const destination = new File(directory, source.name);
  // The compressor returns its input when it cannot export the video, and that file is here.
  if (!destination.exists) await source.move(destination);
  return { uri: destination.uri, sizeBytes: destination.size };
}

export function deleteMediaDirectory(): void {
  const directory = getMediaDirectory();
  if (directory.exists) directory.delete();
}
