import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../../../navigation/types';
import type { CollectMode } from '../routes';

/** Returns a function that closes every pushed screen and opens the Collect tab. */
export function useReturnToCollect() {
  const navigation = useNavigation<RootNavigation>();
  return (mode: CollectMode) =>
    navigation.popTo('Tabs', { screen: 'Collect', params: { mode } });
}
