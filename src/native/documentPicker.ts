import {
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import type {PickedFile} from '../services/files';
import {measure, readTextAt} from './files';

/** Offers every kind of file, because cloud drives often mislabel JSON. */
export async function pickFile(): Promise<PickedFile | undefined> {
  try {
    const [{uri, size}] = await pick();
    // react-native-fs takes `content://` as a URI but `file://` as a bare path.
    const location = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
    return {
      bytes: size ?? (await measure(location)),
      readText: () => readTextAt(location),
    };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}
