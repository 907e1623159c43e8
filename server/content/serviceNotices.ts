import { listServiceNotices } from '../../domain/content/api';
import {
  publishServiceNotice,
  withdrawServiceNotice,
} from '../../domain/content/backoffice';
import type { ServiceNotice } from '../../domain/content/serviceNotice';
import { Problem } from '../http/Problem';
import { route } from '../http/route';

export const serviceNoticeRoutes = [
  route(listServiceNotices, async ({ query }, { db, clock }) => ({
    items: await db.all<ServiceNotice>(
      `select id, tone, text ->> $1 as text from service_notices
       where tstzrange(starts_at, ends_at) @> $2::timestamptz order by starts_at desc, id`,
      [query.language, clock.now()],
    ),
  })),

  route(publishServiceNotice, async ({ params, body }, { db, clock }) => {
    const startsAt = new Date(body.startsAt ?? clock.now());
    const endsAt = body.endsAt && new Date(body.endsAt);
    if (endsAt && endsAt <= startsAt)
      throw Problem.at('endsAt', 'periodReversed');
    await db.run(
      `insert into service_notices (id, tone, text, starts_at, ends_at) values ($1, $2, $3, $4, $5)
       on conflict (id) do update set tone = $2, text = $3, starts_at = $4, ends_at = $5`,
      [params.id, body.tone, body.text, startsAt, endsAt],
    );
  }),

  route(withdrawServiceNotice, async ({ params }, { db }) => {
    await db.find('delete from service_notices where id = $1 returning id', [
      params.id,
    ]);
  }),
];
