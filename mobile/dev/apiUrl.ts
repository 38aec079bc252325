export const DEV_API_PORT = 8080;

/** Returns EXPO_PUBLIC_API_URL, or else the API's port on `expoHost`, which serves the bundle. */
export function getDevApiUrl(expoHost = 'localhost'): string {
  const hostname = expoHost.replace(/:\d+$/, '');
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${hostname}:${DEV_API_PORT}`;
}
