import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import { pipeline } from 'node:stream';

/** Passes each loopback connection on to the place that `target` names, or drops it. */
export async function startRelay(target: () => NetConnectOpts | undefined) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, socket => {
    const place = target();
    if (!place) return void socket.destroy();
    sockets.add(socket);
    const onward = connect(place).setNoDelay();
    pipeline(socket, onward, socket, () => {
      sockets.delete(socket);
      onward.destroy();
    });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const cutConnections = () => sockets.forEach(socket => socket.destroy());
  return {
    port: (server.address() as AddressInfo).port,
    cutConnections,
    stop() {
      server.close();
      cutConnections();
    },
  };
}
