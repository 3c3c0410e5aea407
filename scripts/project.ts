import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const PROJECT_ROOT = path.resolve(__dirname, '..');

export function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

/** Runs the React Native CLI and returns its standard output. Throws on a non-zero exit status. */
export function runReactNative(args: string[]): string {
  return execFileSync('npx', ['react-native', ...args], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
