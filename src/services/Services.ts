import type { ComponentType } from 'react';

import type { AppStorage } from './KeyValueStore';
import type { LinkOpener } from './LinkOpener';
import type { MediaServices } from './MediaServices';
import type { PagerProps } from './Pager';
import type { PushGateway } from './PushGateway';
import type { SessionTokenStore } from './SessionTokenStore';

/** The device capabilities and settings that an entry point passes to the app. */
export interface Services {
  apiUrl: string;
  storage: AppStorage;
  sessionTokenStore: SessionTokenStore;
  pushGateway: PushGateway;
  media: MediaServices;
  linkOpener: LinkOpener;
  Pager: ComponentType<PagerProps>;
  reportError: (error: Error) => void;
}
