import type {PickedFile, SharedFile, Sharing} from '../../src/services/files';
import type {StoredFiles} from './files';

function pickFile(): Promise<PickedFile | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file && {bytes: file.size, readText: () => file.text()});
    };
    input.click();
  });
}

/** A download stands in for the share sheet and the messaging app. */
export function browserSharing(files: StoredFiles): Sharing {
  async function download({path, name, mimeType}: SharedFile): Promise<void> {
    const blob = new Blob([await files.readBytes(path)], {type: mimeType});
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }
  return {share: download, message: download, pickFile};
}
