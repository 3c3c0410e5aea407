/** Validates the API_URL setting. A release build must not send tokens in cleartext. */
export function parseApiUrl(
  setting: string | undefined,
  isDebugBuild: boolean
): string {
  const pattern = isDebugBuild ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  if (!setting || !pattern.test(setting)) {
    const schemes = isDebugBuild ? 'http:// or https://' : 'https://';
    throw new Error(
      `API_URL must start with ${schemes}, but is "${setting ?? ''}"`
    );
  }
  return setting.replace(/\/+$/, '');
}
