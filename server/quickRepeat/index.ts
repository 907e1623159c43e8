import * as api from '../../domain/quickRepeat/api';
import type { QuickRepeat } from '../../domain/quickRepeat/quickRepeat';
import type { Area } from '../area';
import { route } from '../http/route';
import {
  deleteQuickRepeat,
  QUICK_REPEAT_COLUMNS,
  saveQuickRepeat,
} from './saveQuickRepeat';

export const quickRepeat: Area = {
  routes: [
    route(api.listQuickRepeats, async ({ customerId }, { db }) => ({
      items: await db.all<QuickRepeat>(
        `select ${QUICK_REPEAT_COLUMNS} from quick_repeats where customer_id = $1
         order by use_count desc, last_used_at desc, id`,
        [customerId],
      ),
    })),

    route(api.saveQuickRepeat, ({ customerId, body }, { db }) =>
      db.transaction(tx => saveQuickRepeat(tx, customerId, body)),
    ),

    route(api.renameQuickRepeat, ({ customerId, params, body }, { db }) =>
      db.find<QuickRepeat>(
        `update quick_repeats set label = $3 where customer_id = $1 and id = $2
         returning ${QUICK_REPEAT_COLUMNS}`,
        [customerId, params.id, body.label],
      ),
    ),

    route(api.deleteQuickRepeat, ({ customerId, params }, { db }) =>
      deleteQuickRepeat(db, customerId, params.id),
    ),
  ],
};
