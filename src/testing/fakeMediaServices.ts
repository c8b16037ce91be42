import type { MediaServices } from '@/services/MediaServices';

export function createFakeMediaServices(): MediaServices {
  return {};
}
