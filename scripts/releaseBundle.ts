import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import path from 'node:path';

import {
  PROJECT_ROOT,
  readJson,
  runReactNative,
  type Platform,
} from './project';

export const MAX_BUNDLE_BYTES = 3_000_000;

const DEVELOPMENT_DIRECTORIES = ['dev/', 'src/testing/'];

export interface ReleaseBundle {
  platform: Platform;
  javaScriptBytes: number;
  bytecodeBytes: number;
  /** The source map's modules, relative to the project root. */
  sourcePaths: string[];
}

/** Bundles index.js for release and compiles it to Hermes bytecode. Throws if either step fails. */
export function buildReleaseBundle(
  platform: Platform,
  outputDirectory: string
): ReleaseBundle {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  // -w: hermesc warns about every global that the runtime provides.
  execFileSync(getHermescPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);

  const { sources } = readJson<{ sources: string[] }>(sourceMapPath);
  return {
    platform,
    javaScriptBytes: statSync(bundlePath).size,
    bytecodeBytes: statSync(bytecodePath).size,
    sourcePaths: sources.map((source) => path.relative(PROJECT_ROOT, source)),
  };
}

export function findBundleErrors({
  platform,
  javaScriptBytes,
  sourcePaths,
}: ReleaseBundle): string[] {
  const errors = sourcePaths
    .filter(isDevelopmentSource)
    .map((source) => `${platform} bundle contains development code: ${source}`);
  if (javaScriptBytes > MAX_BUNDLE_BYTES) {
    errors.push(
      `${platform} bundle is ${javaScriptBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}`
    );
  }
  return errors;
}

function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_DIRECTORIES.some((directory) =>
    sourcePath.startsWith(directory)
  );
}

/** Returns the compiler that React Native's Gradle plugin uses on Linux or macOS. */
function getHermescPath(): string {
  const hostDirectory =
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  return path.join(
    PROJECT_ROOT,
    'node_modules/hermes-compiler/hermesc',
    hostDirectory,
    'hermesc'
  );
}
