/** By default the API is the server that served the page. */
export function getApiUrl(): string {
  return process.env.EXPO_PUBLIC_API_URL || location.origin;
}
