import Share from 'react-native-share';
import type { SharedFile } from './device';
import { saveFile } from './files';

export async function shareFile({ name, mediaType, base64 }: SharedFile) {
  const url = await saveFile(name, base64);
  await Share.open({ url, type: mediaType, failOnCancel: false });
}

export async function shareText(message: string) {
  await Share.open({ message, failOnCancel: false });
}
