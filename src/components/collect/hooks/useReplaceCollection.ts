import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../../navigation/types';
import { createRequestId } from '../../../utils';
import type { CollectionDraft } from './useCollectionDraft';

/** Returns a function that replaces the request on screen with a new one. */
export function useReplaceCollection() {
  const navigation = useNavigation<RootNavigation>();
  return (draft: CollectionDraft) =>
    navigation.replace('Collection', { requestId: createRequestId(), draft });
}
