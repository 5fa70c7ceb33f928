import { getDocumentAsync } from 'expo-document-picker';
import type { FileService } from '@/services/device/files';

export const browserFiles: FileService = {
  async pickFile(mimeTypes) {
    const file = (await getDocumentAsync({ type: mimeTypes, base64: false }))
      .assets?.[0]?.file;
    return file
      ? { name: file.name, sizeBytes: file.size, content: file }
      : null;
  },

  async shareFile({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
