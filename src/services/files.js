import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import RNFS from 'react-native-fs';

// Neither system has a type for FIT files, so the server identifies a file by its content.
const BINARY_MIME_TYPE = 'application/octet-stream';

const getPath = uri => decodeURIComponent(uri.replace('file://', ''));

// iOS moves the document directory at an app update, so a picked file stores no absolute path.
const getCopyDirectoryUri = file => `file://${RNFS.DocumentDirectoryPath}/${file.directoryName}`;

function ignoreCancellation(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) {
    throw error;
  }
  return [];
}

export const files = {
  /** Resolves to a private copy of the file that the rider picks, or to null if they cancel. */
  async pickFile() {
    const [document] = await pick().catch(ignoreCancellation);
    if (!document) {
      return null;
    }
    const name = document.name ?? 'upload';
    const [copy] = await keepLocalCopy({
      files: [{ uri: document.uri, fileName: name }],
      destination: 'documentDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    // The library puts each copy in a directory of its own.
    const [directoryName, encodedName] = copy.localUri.split('/').slice(-2);
    return { directoryName, encodedName, name, size: document.size, type: BINARY_MIME_TYPE };
  },

  /** Resolves to the FormData value of a picked `file`. */
  async getUploadPart(file) {
    const uri = `${getCopyDirectoryUri(file)}/${file.encodedName}`;
    // React Native reports a missing file as a network error, which would be retried forever.
    await RNFS.stat(getPath(uri));
    return { uri, name: file.name, type: file.type };
  },

  /** Downloads `url` to a temporary file, and resolves to `{ status, file }`. */
  async downloadFile({ url, headers, fileName }) {
    const name = fileName.replaceAll('/', '-');
    const file = { uri: `file://${RNFS.CachesDirectoryPath}/${encodeURIComponent(name)}`, name };
    const download = RNFS.downloadFile({ fromUrl: url, headers, toFile: getPath(file.uri) });
    return { status: (await download.promise).statusCode, file };
  },

  /** Opens the system's save dialog, and resolves to whether the rider saved the file. */
  async saveFile({ uri, name }) {
    const [document] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType: BINARY_MIME_TYPE,
      copy: true,
    }).catch(ignoreCancellation);
    if (document?.error) {
      throw new Error(`saveDocuments failed: ${document.error}`);
    }
    return document !== undefined;
  },

  /** Deletes a picked or a downloaded file. */
  async deleteFile(file) {
    const path = getPath(file.directoryName ? getCopyDirectoryUri(file) : file.uri);
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};
