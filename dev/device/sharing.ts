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

function download(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet and the messaging app. */
export function browserSharing(files: StoredFiles): Sharing {
  async function share({path, name, mimeType}: SharedFile): Promise<void> {
    download(name, new Blob([await files.readBytes(path)], {type: mimeType}));
  }
  async function shareText(text: string): Promise<void> {
    download('piecewise.txt', new Blob([text], {type: 'text/plain'}));
  }
  return {share, shareText, message: share, pickFile};
}
