import {
  CachesDirectoryPath,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

/**
 * Resolves to false when the sheet was cancelled. Android also reports that for
 * a receiving app that returns no result, so false is never shown as a failure.
 */
async function shareJson(fileName, text) {
  // react-native-share's Android FileProvider covers the cache directory.
  const path = `${CachesDirectoryPath}/${fileName}`;
  await writeFile(path, text, 'utf8');
  const { success } = await Share.open({
    url: `file://${path}`,
    type: 'application/json',
    failOnCancel: false,
  });
  return success;
}

/** Resolves to `read(path)` for a temporary copy of the picked document. */
async function readLocalCopy(uri, read) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.json' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Error(`Failed to copy the picked file: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri);
  try {
    return await read(path);
  } finally {
    await unlink(path);
  }
}

/** Resolves to null when cancelled. `readText` can be called once. */
async function pickFile() {
  try {
    // Android providers may label JSON as application/octet-stream.
    const [{ uri, name, size }] = await pick({ type: types.allFiles });
    return {
      name,
      // An Android provider may report no size.
      byteCount: size ?? (await readLocalCopy(uri, stat)).size,
      readText: () => readLocalCopy(uri, readFile),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export function createFiles() {
  return { shareJson, pickFile };
}
