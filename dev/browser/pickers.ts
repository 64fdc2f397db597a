// The photo and document pickers, on a file input.
import type { PickerService } from '../../core/services';
import { useDeviceSettings } from './deviceState';
import { createSharedFile } from './sharedFile';

/** Resolves to no files when the dialog is cancelled. */
export function chooseFiles(accept = ''): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    multiple: true,
    hidden: true,
    accept,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}

export function createBrowserPickers(): PickerService {
  return {
    pickImages: async () =>
      useDeviceSettings.getState().isPhotoAccessDenied
        ? 'denied'
        : (await chooseFiles('image/*')).map(createSharedFile),
    pickFiles: async () => (await chooseFiles()).map(createSharedFile),
  };
}
