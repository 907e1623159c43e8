import type { Express } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { StartupError } from '../StartupError';
import { messageClassesFor } from './messageClasses';

// Longer than a load balancer's usual minute, so that it never reuses a closing connection.
const KEEP_ALIVE_MS = 65_000;
const DRAIN_CHECK_MS = 50;

export async function listen(
  app: Express,
  { host, port, setting }: { host: string; port: number; setting: string },
) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, ...messageClassesFor(app) },
    app,
  ).listen(port, host);
  await once(server, 'listening').catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(
      `Port ${port} is in use: stop what is using it, or set ${setting}.`,
    );
  });

  return {
    server,
    url: `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${(server.address() as AddressInfo).port}`,
    /** Lets the requests under way finish. */
    async stop() {
      const draining = setInterval(
        () => server.closeIdleConnections(),
        DRAIN_CHECK_MS,
      );
      await once(server.close(), 'close');
      clearInterval(draining);
    },
  };
}
