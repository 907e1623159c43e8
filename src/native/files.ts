import BlobUtil from 'react-native-blob-util';
import { v4 as uuid } from 'uuid';

/** Private to the app, left out of backups, and within reach of Android's share provider. */
const documentsFolder = () => `${BlobUtil.fs.dirs.CacheDir}/documents`;

/** Gives the file's URL. Each file has a folder to itself, so that names can repeat. */
export async function saveFile(name: string, base64: string) {
  const folder = `${documentsFolder()}/${uuid()}`;
  const path = `${folder}/${name.replace(/[^\w.-]+/g, '-')}`;
  await BlobUtil.fs.mkdir(folder);
  await BlobUtil.fs.writeFile(path, base64, 'base64');
  return `file://${path}`;
}

export async function removeFiles() {
  const folder = documentsFolder();
  if (await BlobUtil.fs.exists(folder)) await BlobUtil.fs.unlink(folder);
}
