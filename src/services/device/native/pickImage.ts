import { launchImageLibrary } from 'react-native-image-picker';
import type { PickedImage } from '../types';

const MAX_EDGE_PIXELS = 2048;

export async function pickImage(): Promise<PickedImage | null> {
  // These options turn a large HEIC photo into a JPEG that the server accepts.
  const { assets, errorCode, errorMessage } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_EDGE_PIXELS,
    maxHeight: MAX_EDGE_PIXELS,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (errorCode) {
    throw new Error(`Image picker failed with ${errorCode}: ${errorMessage}`);
  }
  const {
    uri,
    fileName = 'image.jpg',
    type = 'image/jpeg',
    fileSize,
  } = assets?.[0] ?? {};
  if (!uri) {
    return null;
  }
  return {
    uri,
    sizeBytes: fileSize,
    appendTo: (form, fieldName) =>
      form.append(fieldName, { uri, name: fileName, type }),
  };
}
