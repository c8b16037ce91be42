/** The development server runs on the computer that serves the bundle. */
export function getDevelopmentApiUrl(hostname: string): string {
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
