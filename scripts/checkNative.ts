// Runs the steps of a phone build that need neither the Android SDK nor Xcode.
import { mkdirSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import {
  findAutolinkingErrors,
  findCodegenErrors,
  listNativeDependencies,
  type AutolinkingConfig,
  type NativeDependency,
} from './nativeDependencies';
import {
  PLATFORMS,
  PROJECT_ROOT,
  runReactNative,
  type Platform,
} from './project';
import {
  buildReleaseBundle,
  findBundleErrors,
  MAX_BUNDLE_BYTES,
} from './releaseBundle';

const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build', 'native-check');

function checkAutolinking(dependencies: NativeDependency[]): string[] {
  console.log(
    `Checking autolinking of ${dependencies.length} native dependencies`
  );
  const config = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  return findAutolinkingErrors(dependencies, config);
}

function checkCodegen(
  dependencies: NativeDependency[],
  platform: Platform
): string[] {
  console.log(`Checking ${platform} codegen`);
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, `${platform}-codegen`);
  runReactNative([
    'codegen',
    `--path=${PROJECT_ROOT}`,
    `--platform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  const generatedPaths = readdirSync(codegenDirectory, {
    encoding: 'utf8',
    recursive: true,
  });
  return findCodegenErrors(dependencies, platform, generatedPaths);
}

function checkReleaseBundle(platform: Platform): string[] {
  console.log(`Checking ${platform} release bundle`);
  const bundle = buildReleaseBundle(platform, OUTPUT_DIRECTORY);
  console.log(
    `  JavaScript ${formatMegabytes(bundle.javaScriptBytes)} of ${formatMegabytes(MAX_BUNDLE_BYTES)}, ` +
      `bytecode ${formatMegabytes(bundle.bytecodeBytes)}`
  );
  return findBundleErrors(bundle);
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function main(): void {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const dependencies = listNativeDependencies();
  const errors = [
    ...checkAutolinking(dependencies),
    ...PLATFORMS.flatMap((platform) => checkCodegen(dependencies, platform)),
    ...PLATFORMS.flatMap((platform) => checkReleaseBundle(platform)),
  ];

  for (const error of errors) {
    console.error(`error: ${error}`);
  }
  process.exitCode = errors.length > 0 ? 1 : 0;
}

try {
  main();
} catch (error) {
  // The message of a failed command holds its standard error; the rest of the object repeats it.
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
