import { listBranches } from '../../domain/content/api';
import { publishBranch, withdrawBranch } from '../../domain/content/backoffice';
import type { Branch } from '../../domain/content/branch';
import { route } from '../http/route';

export const branchRoutes = [
  route(listBranches, async ({ query }, { db }) => ({
    items: await db.all<Branch>(
      `select id, name, kind, city, address, phone, lat, lng, hours ->> $1 as hours
       from branches order by city, name`,
      [query.language],
    ),
  })),

  route(publishBranch, async ({ params, body }, { db }) => {
    const { name, kind, city, address, phone, lat, lng, hours } = body;
    await db.run(
      `insert into branches (id, name, kind, city, address, phone, lat, lng, hours)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9)
       on conflict (id) do update
         set name = $2, kind = $3, city = $4, address = $5, phone = $6, lat = $7, lng = $8, hours = $9`,
      [params.id, name, kind, city, address, phone, lat, lng, hours],
    );
  }),

  route(withdrawBranch, async ({ params }, { db }) => {
    await db.find('delete from branches where id = $1 returning id', [
      params.id,
    ]);
  }),
];
