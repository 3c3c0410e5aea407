import type { Screens } from '../../navigation/types';
import { CollectionScreen } from './CollectionScreen';

export type CollectParamList = {
  Collection: { requestId: string };
};

export const collectScreens: Screens<CollectParamList> = {
  Collection: CollectionScreen,
};

export type CollectTabParams = { mode: 'amount' | 'shopQr' };
