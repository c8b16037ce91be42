import { Redirect, Stack, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { getAdPath, useAdQuery } from '@/features/ads';

import { PhotoViewer } from './components/PhotoViewer';

// The swipe-back gesture would compete with paging.
const SCREEN_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;

export function GalleryScreen() {
  const { id, mediaId } = useLocalSearchParams<{ id: string; mediaId?: string }>();
  const photos = useAdQuery(id).data?.media.filter((media) => media.kind === 'photo') ?? [];
  // Ad Detail has the loading, error and unavailable states for a link that leads here.
  if (photos.length === 0) return <Redirect href={getAdPath(id)} />;

  const initialIndex = Math.max(
    photos.findIndex((photo) => photo.id === mediaId),
    0,
  );
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <StatusBar style="light" />
      <PhotoViewer photos={photos} initialIndex={initialIndex} />
    </>
  );
}
