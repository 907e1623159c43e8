import { PICTURES_CHANNEL } from '../switches';

let held: Blob | undefined;

new BroadcastChannel(PICTURES_CHANNEL).onmessage = message => {
  held = message.data;
};

/** The picture that the panel holds up to the camera. It waits there until a scanner looks. */
export function takeHeldPicture() {
  const picture = held;
  held = undefined;
  return picture;
}
