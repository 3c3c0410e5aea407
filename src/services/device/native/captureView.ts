import { captureRef } from 'react-native-view-shot';
import type { DeviceServices } from '../types';

export const captureView: DeviceServices['captureView'] = async (view) => {
  // onLayout fires before the native view is mounted, which takes until the next frame.
  await new Promise((resolve) => requestAnimationFrame(resolve));
  return captureRef(view, {
    format: 'png',
    result: 'data-uri',
    // On iOS the default renderer can return a blank image for a view as large as the poster.
    useRenderInContext: true,
  });
};
