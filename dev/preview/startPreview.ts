import { join } from 'node:path';
import express from 'express';
import { listen } from '../../server/http/listen';
import { networkConditions } from '../networkConditions';
import { forwardTo } from './forwardTo';

interface PreviewSettings {
  port: number;
  host: string;
  serverUrl: string;
  simulatorUrl: string;
  /** Serves this finished build in place of the live sources. */
  buildFolder?: string;
}

export const VITE_CONFIG = join(__dirname, 'vite.config.mts');

/** Serves the panel at / and the app alone at /app.html, on the same origin as the API. */
export async function startPreview(settings: PreviewSettings) {
  const app = express();
  app.use(networkConditions());
  app.use('/v1', forwardTo(`${settings.serverUrl}/v1`));
  app.use('/health', forwardTo(`${settings.serverUrl}/health`));
  app.use('/simulator', forwardTo(settings.simulatorUrl));
  const { url, server } = await listen(app, {
    ...settings,
    setting: 'PREVIEW_PORT',
  });

  let stopVite: (() => Promise<void>) | undefined;
  if (settings.buildFolder) {
    app.use(express.static(settings.buildFolder));
  } else {
    const { createServer } = await import('vite');
    const vite = await createServer({
      configFile: VITE_CONFIG,
      server: { middlewareMode: true, hmr: { server } },
    });
    app.use(vite.middlewares);
    stopVite = () => vite.close();
  }

  return {
    url,
    async stop() {
      await stopVite?.();
      server.close();
      server.closeAllConnections();
    },
  };
}
