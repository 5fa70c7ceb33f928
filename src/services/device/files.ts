import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Ready for `FormData.append`. */
  content: Blob;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface FileService {
  /** Resolves to null when the user cancels. */
  pickFile(mimeTypes: string[]): Promise<PickedFile | null>;
  /** Opens the share sheet, from which the user can view, save or send the file. */
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceFiles: FileService = {
  async pickFile(mimeTypes) {
    const asset = (await getDocumentAsync({ type: mimeTypes })).assets?.[0];
    if (!asset) return null;
    const content = new File(asset.uri);
    return { name: asset.name, sizeBytes: content.size, content };
  },

  async shareFile({ name, mimeType, content }) {
    // Only the latest shared file stays in the cache directory.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) directory.delete();
    directory.create();
    const file = new File(directory, name.replace(/[/\\:*?"<>|#%]/g, '_'));
    file.write(new Uint8Array(content));
    await shareAsync(file.uri, { mimeType });
  },
};
