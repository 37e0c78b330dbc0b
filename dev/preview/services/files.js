// Cache Storage stands in for the app's file system, so a queued upload survives a reload.
const openFileStore = () => window.caches.open('files');

async function storeFile(blob, name) {
  const uri = `/files/${window.crypto.randomUUID()}`;
  await (await openFileStore()).put(uri, new Response(blob));
  return { uri, name, size: blob.size, type: blob.type };
}

async function readFile({ uri, name }) {
  const response = await (await openFileStore()).match(uri);
  return new File([await response.blob()], name);
}

function promptForFile() {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export const files = {
  async pickFile() {
    const file = await promptForFile();
    return file ? storeFile(file, file.name) : null;
  },

  getUploadPart: readFile,

  async downloadFile({ url, headers, fileName }) {
    const response = await fetch(url, { headers });
    return { status: response.status, file: await storeFile(await response.blob(), fileName) };
  },

  async saveFile(file) {
    const href = URL.createObjectURL(await readFile(file));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    return true;
  },

  async deleteFile({ uri }) {
    await (await openFileStore()).delete(uri);
  },
};
