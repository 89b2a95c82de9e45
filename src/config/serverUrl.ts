/** Returns the server address without a trailing slash. A release build accepts only HTTPS. */
export function resolveServerUrl(configuredUrl: string | undefined, isRelease: boolean): string {
  if (isRelease && !configuredUrl?.startsWith('https://')) {
    throw new Error(`SERVER_URL must start with https:// in a release build: ${configuredUrl}`);
  }
  return (configuredUrl || 'http://localhost:8000').replace(/\/+$/, '');
}
