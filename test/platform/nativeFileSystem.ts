/** File contents by absolute path. */
export const storedFiles = new Map<string, Buffer>();

function findPaths(path: string) {
  return [...storedFiles.keys()].filter(key => key === path || key.startsWith(`${path}/`));
}

function assertExists(path: string) {
  if (findPaths(path).length === 0) {
    throw new Error(`ENOENT: ${path}`);
  }
}

/** The native module of react-native-fs, in memory. A directory exists while it has a file. */
export const nativeFileSystem = {
  RNFSTemporaryDirectoryPath: '/tmp',
  addListener() {},
  removeListeners() {},
  async mkdir() {},
  async exists(path) {
    return findPaths(path).length > 0;
  },
  async stat(path) {
    assertExists(path);
    return { size: storedFiles.get(path).length };
  },
  async readFile(path) {
    assertExists(path);
    return storedFiles.get(path).toString('base64');
  },
  async writeFile(path, base64) {
    storedFiles.set(path, Buffer.from(base64, 'base64'));
  },
  async moveFile(sourcePath, destinationPath) {
    assertExists(sourcePath);
    storedFiles.set(destinationPath, storedFiles.get(sourcePath));
    storedFiles.delete(sourcePath);
  },
  async unlink(path) {
    assertExists(path);
    findPaths(path).forEach(key => storedFiles.delete(key));
  },
};
