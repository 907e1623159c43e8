import { PICTURES_CHANNEL } from '../switches';

const camera = new BroadcastChannel(PICTURES_CHANNEL);

export const holdUpToCamera = (picture: Blob) => camera.postMessage(picture);
