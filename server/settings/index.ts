import * as api from '../../domain/settings/api';
import type { Area } from '../area';
import { route } from '../http/route';
import { backofficeRoutes } from './backofficeRoutes';
import { passwordRoutes } from './passwordRoutes';
import { phoneRoutes } from './phoneRoutes';

const savePreferences = route(
  api.savePreferences,
  async ({ customerId, body }, { db }) => {
    await db.run(
      `update customers set theme = coalesce($2, theme), accent = coalesce($3, accent),
         language = coalesce($4, language)
       where id = $1`,
      [customerId, body.theme, body.accent, body.language],
    );
  },
);

export const settings: Area = {
  routes: [
    savePreferences,
    ...passwordRoutes,
    ...phoneRoutes,
    ...backofficeRoutes,
  ],
};
