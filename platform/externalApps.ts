// Hands files, text and links to other apps.
import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { openSettings } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform, Share } from 'react-native';
import MultipleFileShare from 'react-native-share';
import { UserFacingError } from '../core/errors';
import type { ExternalAppService, OutgoingFile } from '../core/services';
import { DeviceSupport } from '../modules/device-support';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

async function openInAndroidViewer({ uri, mimeType }: OutgoingFile): Promise<void> {
  try {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: mimeType ?? '*/*',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  } catch (error) {
    throw String(error).includes('ActivityNotFoundException')
      ? new UserFacingError('No app on this phone opens this kind of file. You can still share it.')
      : error;
  }
}

export function createExternalAppService(): ExternalAppService {
  return {
    async shareContent({ files, text }) {
      const [file] = files;
      if (!file) await Share.share({ message: text ?? '' });
      else if (files.length === 1 && text === null)
        await shareAsync(file.uri, { mimeType: file.mimeType ?? undefined });
      else {
        await MultipleFileShare.open({
          urls: files.map(({ uri }) => uri),
          ...(text !== null && { message: text }),
          failOnCancel: false,
        });
      }
    },
    openFile: (file) =>
      Platform.OS === 'ios' ? DeviceSupport.previewFile(file.uri) : openInAndroidViewer(file),
    openUrl: async (url) => void (await openBrowserAsync(url)),
    openSystemSettings: openSettings,
  };
}
