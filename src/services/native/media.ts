import type { MediaServices } from '../MediaServices';

export const nativeMediaServices: MediaServices = {};
