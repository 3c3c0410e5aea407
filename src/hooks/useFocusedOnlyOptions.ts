import { useIsFocused } from '@react-navigation/native';

const SILENT = { notifyOnChangeProps: [] };

/**
 * Query options that keep a hidden screen from rendering. Tabs stay mounted, so
 * each payment would render all of them. The screen catches up when it is shown.
 */
export function useFocusedOnlyOptions() {
  return useIsFocused() ? undefined : SILENT;
}
