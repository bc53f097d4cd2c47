import {posix} from 'node:path';

/** react-native-fs's native side, as strict as the stricter platform. */
export function nativeFiles() {
  const files = new Map<string, Buffer>();
  const folders = new Set(['/Documents', '/Caches']);
  const excluded = new Set(['/Caches']);
  const within = (path: string, folder: string) =>
    `${path}/`.startsWith(`${folder}/`);
  const exists = (path: string) =>
    [...files.keys(), ...folders].some(entry => within(entry, path));
  const demand = (condition: boolean, fault: string) => {
    if (!condition) {
      throw new Error(fault);
    }
  };
  const read = (path: string) => {
    demand(files.has(path), `ENOENT ${path}`);
    return files.get(path)!;
  };
  const write = (path: string, ...parts: Buffer[]) => {
    demand(folders.has(posix.dirname(path)), `ENOENT ${path}`);
    files.set(path, Buffer.concat(parts));
  };
  const copyFile = async (from: string, to: string) => {
    demand(!exists(to), `EEXIST ${to}`);
    write(to, read(from));
  };

  const RNFSManager = {
    RNFSDocumentDirectoryPath: '/Documents',
    RNFSCachesDirectoryPath: '/Caches',
    exists: async path => exists(path),
    stat: async path => ({size: read(path).length}),
    readFile: async path => read(path).toString('base64'),
    writeFile: async (path, base64) =>
      write(path, Buffer.from(base64, 'base64')),
    appendFile: async (path, base64) =>
      write(
        path,
        files.get(path) ?? Buffer.of(),
        Buffer.from(base64, 'base64'),
      ),
    copyFile,
    async moveFile(from, to) {
      await copyFile(from, to);
      files.delete(from);
    },
    async mkdir(path, options) {
      folders.add(path);
      if (options.NSURLIsExcludedFromBackupKey) {
        excluded.add(path);
      }
    },
    async unlink(path) {
      demand(exists(path), `ENOENT ${path}`);
      for (const entries of [files, folders]) {
        [...entries.keys()]
          .filter(entry => within(entry, path))
          .forEach(entry => entries.delete(entry));
      }
    },
  };

  const backedUpByIos = () =>
    [...files.keys()].filter(
      path => ![...excluded].some(folder => within(path, folder)),
    );

  return {RNFSManager, files, backedUpByIos};
}
