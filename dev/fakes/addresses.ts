/** A `?name=` parameter is remembered, so one exported preview can serve any test server. */
function readAddress(name: string, defaultUrl: string): string {
  const storageKey = `trenchline-preview-${name}`;
  const parameter = new URLSearchParams(location.search).get(name);
  if (parameter) localStorage.setItem(storageKey, parameter);
  return localStorage.getItem(storageKey) ?? defaultUrl;
}

export const apiUrl = readAddress(
  'api',
  process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:8000',
);

export const devToolsUrl = readAddress(
  'tools',
  process.env.EXPO_PUBLIC_DEV_TOOLS_URL ?? 'http://localhost:8083',
);
