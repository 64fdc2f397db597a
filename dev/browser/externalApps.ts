// Stands in for the share sheet, the file viewer, the browser and the system settings.
import type { ExternalAppService, OutgoingFile } from '../../core/services';
import { useDeviceActivity } from './deviceState';
import { getFileName, readBlob } from './opfs';

/** Resolves when the sheet is closed. Rejects when an attached file is missing. */
async function showSystemSheet(title: string, files: OutgoingFile[], text: string | null): Promise<void> {
  const attachments = await Promise.all(
    files.map(async (file) => ({
      ...file,
      name: getFileName(file.uri),
      sizeBytes: (await readBlob(file.uri)).size,
    })),
  );
  useDeviceActivity.getState().systemSheet?.close();
  return new Promise((resolve) => {
    const close = (): void => {
      useDeviceActivity.setState({ systemSheet: null });
      resolve();
    };
    useDeviceActivity.setState({ systemSheet: { title, attachments, text, close } });
  });
}

export function createBrowserExternalApps(): ExternalAppService {
  return {
    shareContent: ({ files, text }) => showSystemSheet('Share sheet', files, text),
    openFile: (file) => showSystemSheet('File viewer', [file], null),
    openUrl: (url) => showSystemSheet('Web browser', [], url),
    openSystemSettings: () =>
      showSystemSheet('System settings', [], 'Photo access is a switch in the dev panel.'),
  };
}
