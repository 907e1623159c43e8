import { basename } from 'node:path';
import * as api from '../../../domain/content/api';
import type { Recorder } from './recorder';

export async function content({ record, recordAs }: Recorder) {
  const query = { language: 'it' } as const;
  await record(api.getLoanBook);
  await record(api.listBranches, { query });
  await record(api.listContacts, { query });
  await record(api.listServiceNotices, { query });

  for (const kind of ['project', 'article'] as const) {
    const { items } = await recordAs({ when: { kind }, items: 1 })(
      api.listArticles,
      { query: { ...query, kind } },
    );
    for (const { imageUrl } of items)
      await record(api.getArticleImage, {
        params: { hash: basename(imageUrl) },
      });
  }
}
