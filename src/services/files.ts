/**
 * The app's private files, by relative path. The phone's own backup carries
 * `snapshot/` and nothing else.
 */
export interface Files {
  /** Makes the folders on the way. */
  write(
    path: string,
    content: string,
    encoding: 'utf8' | 'base64',
  ): Promise<void>;
  append(path: string, text: string): Promise<void>;
  readText(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Replaces whatever is at `to`. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder. A missing one is no error. */
  remove(path: string): Promise<void>;
}

export interface SharedFile {
  /** Its path in `Files`. */
  path: string;
  /** The file name that the receiver sees. */
  name: string;
  mimeType: string;
}

export interface PickedFile {
  bytes: number;
  readText(): Promise<string>;
}

/** Cancelling any of these is no error. */
export interface Sharing {
  share(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Opens the messaging app with the file attached. */
  message(file: SharedFile, text: string): Promise<void>;
  pickFile(): Promise<PickedFile | undefined>;
}
