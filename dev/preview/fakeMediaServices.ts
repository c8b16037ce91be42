import type { MediaServices } from '@/services/MediaServices';

export const fakeMediaServices: MediaServices = {};
