import { useNavigation } from '@react-navigation/native';
import { useDiscardGuard } from '../../../hooks';
import { showToast } from '../../../stores';

/** Guards a screen's unsaved text, and closes the screen with a confirmation after a save. */
export function useEditScreen(hasUnsavedText = false) {
  const navigation = useNavigation();
  const { allowLeaving, dialogProps } = useDiscardGuard(hasUnsavedText);

  function closeWithToast(message: string) {
    showToast(message);
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      allowLeaving();
      navigation.goBack();
    }
  }

  return { closeWithToast, discardDialog: dialogProps };
}
