import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { test } from '@playwright/test';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

const ENCODE_SCRIPT = `
import sys
from tests.media.builders import encode_video
sys.stdout.buffer.write(encode_video(frame_count=int(sys.argv[1]), frame_rate=2))
`;

/** Encodes an H.264 clip with the server's test builder, and returns its path. */
export async function generateVideo(durationSec: number): Promise<string> {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['run', 'python', '-c', ENCODE_SCRIPT, String(durationSec * 2)],
    { cwd: SERVER_DIRECTORY, encoding: 'buffer' },
  );
  const videoPath = test.info().outputPath(`video-${durationSec}s.mp4`);
  await writeFile(videoPath, stdout);
  return videoPath;
}
