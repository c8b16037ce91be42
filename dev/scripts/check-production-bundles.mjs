// Exports the Android and iOS bundles, and fails if one is too large or holds development code.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_SIZE_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\/|node_modules\/react-native-web\//;

// The Hermes compiler has no build for Linux on Arm.
const canCompileBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

execFileSync(
  process.execPath,
  [
    fileURLToPath(import.meta.resolve('expo/bin/cli')),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ],
  { stdio: 'inherit' },
);

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { size } = statSync(bundlePath);
  const { sources } = readJson(`${bundlePath}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));

  console.log(`${platform}: ${size} bytes from ${sources.length} sources`);
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains development code: ${developmentSources}`);
    process.exitCode = 1;
  }
  if (size > MAX_BUNDLE_SIZE_BYTES) {
    console.error(`The ${platform} bundle exceeds ${MAX_BUNDLE_SIZE_BYTES} bytes.`);
    process.exitCode = 1;
  }
}
