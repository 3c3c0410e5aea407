import type { Screens } from '../../navigation/types';
import { CollectionScreen } from './CollectionScreen';
import type { CollectionDraft } from './hooks/useCollectionDraft';
import { OpenRequestsScreen } from './OpenRequestsScreen';

export type CollectMode = 'amount' | 'shopQr';

export type CollectTabParams = { mode: CollectMode };

export type CollectParamList = {
  /** With a draft, the screen first creates the request. */
  Collection: { requestId: string; draft?: CollectionDraft };
  OpenRequests: undefined;
};

export const collectScreens: Screens<CollectParamList> = {
  Collection: CollectionScreen,
  OpenRequests: OpenRequestsScreen,
};
