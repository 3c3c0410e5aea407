import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { PLATFORMS, PROJECT_ROOT, readJson, type Platform } from './project';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string };
}

export interface NativeDependency {
  name: string;
  /** Absent for a legacy module, which runs through React Native's interop layer. */
  codegenName?: string;
}

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Finds the dependencies with native code from their files, independently of autolinking. */
export function listNativeDependencies(): NativeDependency[] {
  const { dependencies } = readManifest(PROJECT_ROOT);
  return Object.keys(dependencies)
    .filter((name) => name !== 'react-native' && hasNativeCode(name))
    .map((name) => ({
      name,
      codegenName: readManifest(getPackageDirectory(name)).codegenConfig?.name,
    }));
}

export function findAutolinkingErrors(
  dependencies: NativeDependency[],
  config: AutolinkingConfig
): string[] {
  return dependencies.flatMap(({ name }) =>
    PLATFORMS.filter(
      (platform) => !config.dependencies[name]?.platforms[platform]
    ).map((platform) => `${name} is not autolinked on ${platform}`)
  );
}

/** `generatedPaths` lists the files that codegen wrote for `platform`. */
export function findCodegenErrors(
  dependencies: NativeDependency[],
  platform: Platform,
  generatedPaths: string[]
): string[] {
  const fileNames = new Set(generatedPaths.map((file) => path.basename(file)));
  return dependencies
    .filter(
      ({ codegenName }) => codegenName && !fileNames.has(`${codegenName}.h`)
    )
    .map(
      ({ name, codegenName }) =>
        `codegen wrote no ${codegenName}.h for ${name} on ${platform}`
    );
}

function hasNativeCode(packageName: string): boolean {
  const directory = getPackageDirectory(packageName);
  return (
    existsSync(path.join(directory, 'android')) ||
    readdirSync(directory).some((fileName) => fileName.endsWith('.podspec'))
  );
}

function getPackageDirectory(packageName: string): string {
  return path.join(PROJECT_ROOT, 'node_modules', packageName);
}

function readManifest(directory: string): PackageManifest {
  return readJson(path.join(directory, 'package.json'));
}
