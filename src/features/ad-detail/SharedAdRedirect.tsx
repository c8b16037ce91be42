import { Redirect, useLocalSearchParams } from 'expo-router';

import { getAdPath } from '@/features/ads';

/** The route of an ad's share link. */
export function SharedAdRedirect() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <Redirect href={getAdPath(id)} />;
}
