import { Socket } from 'node:net';

/** pg corks its socket around each statement. Uncorking later sends several with one system call. */
export class GatheringSocket extends Socket {
  override uncork() {
    process.nextTick(() => super.uncork());
  }
}
