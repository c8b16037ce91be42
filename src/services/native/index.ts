import { nativeLinkOpener } from './linkOpener';
import { nativeMediaServices } from './media';
import { NativePager } from './NativePager';
import { nativeSessionTokenStore } from './sessionTokenStore';
import { nativeStorage } from './storage';

/** The adapters that work on any phone, without the operator's push or Sentry credentials. */
export const deviceServices = {
  storage: nativeStorage,
  sessionTokenStore: nativeSessionTokenStore,
  media: nativeMediaServices,
  linkOpener: nativeLinkOpener,
  Pager: NativePager,
};
