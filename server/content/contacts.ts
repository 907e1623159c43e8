import { listContacts } from '../../domain/content/api';
import { publishContacts } from '../../domain/content/backoffice';
import type { Contact } from '../../domain/content/contact';
import { route } from '../http/route';

export const contactRoutes = [
  route(listContacts, async ({ query }, { db }) => ({
    items: await db.all<Contact>(
      `select item ->> 'kind' as kind, item ->> 'value' as value,
         item -> 'label' ->> $1 as label, item -> 'note' ->> $1 as note
       from contact_list, jsonb_array_elements(items) with ordinality listed (item, place)
       order by place`,
      [query.language],
    ),
  })),

  route(publishContacts, async ({ body }, { db }) => {
    await db.run(
      'insert into contact_list (items) values ($1) on conflict (only_row) do update set items = $1',
      [JSON.stringify(body.items)],
    );
  }),
];
