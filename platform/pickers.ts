// The system's photo and document pickers. Both return copies in the cache directory.
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { SharedFile } from '../core/models';
import type { PickerService } from '../core/services';

function createPickedFile(uri: string, name?: string | null, mimeType?: string): SharedFile {
  // For an unknown media type, Android's image picker returns the provider's own content: URI.
  return { uri, name: name ?? null, mimeType: mimeType ?? null, isTemporary: uri.startsWith('file:') };
}

export function createPickerService(): PickerService {
  return {
    async pickImages() {
      // Android's picker needs no permission, and the manifest declares none to ask for.
      if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
      const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
        // Any lower value re-encodes the image.
        quality: 1,
      });
      return (assets ?? []).map(({ uri, fileName, mimeType }) => createPickedFile(uri, fileName, mimeType));
    },
    async pickFiles() {
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (assets ?? []).map(({ uri, name, mimeType }) => createPickedFile(uri, name, mimeType));
    },
  };
}
