import type { PickedImage } from '../../src/services/device/types';

export function pickImage(): Promise<PickedImage | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
  });
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              sizeBytes: file.size,
              appendTo: (form, fieldName) => form.append(fieldName, file),
            }
          : null
      );
    });
    input.click();
  });
}
