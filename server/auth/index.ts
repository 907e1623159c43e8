import type { Area } from '../area';
import { cleanUpSignIns } from './cleanUp';
import { authRoutes } from './routes';

export const auth: Area = { routes: authRoutes, sweeps: [cleanUpSignIns] };
