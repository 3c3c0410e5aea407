import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Ignored by git: the server binary, and the secrets and uploads of `npm run dev`. */
export const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev');

export function resolvePackageBinary(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', '.bin', name);
}
