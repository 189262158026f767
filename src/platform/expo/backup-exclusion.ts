import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Excludes each directory, with its present and future contents, from iCloud and computer
 * back-ups. Android's exclusion is in the manifest: see plugins/with-android-privacy.ts.
 */
export async function excludeFromBackup(directoryUris: string[]): Promise<void> {
  if (Platform.OS !== 'ios') return;
  for (const uri of directoryUris) {
    const directory = new Directory(uri);
    directory.create({ idempotent: true, intermediates: true });
    // The library prepends the scheme and parses the result as a URL, so the path stays encoded.
    await BlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
  }
}
