import { DEFAULT_PAGE_SIZE } from '../../domain/api/schemas';
import { getArticleImage, listArticles } from '../../domain/content/api';
import { searchedTexts, type Article } from '../../domain/content/article';
import {
  publishArticle,
  withdrawArticle,
} from '../../domain/content/backoffice';
import type { Language } from '../../domain/language';
import { searchWords } from '../../domain/matchesSearch';
import { foldText } from '../../domain/text';
import { pageById } from '../database/pageById';
import { Problem } from '../http/Problem';
import { route } from '../http/route';
import { sha256 } from '../sha256';

// Every phone draws these two, and neither can carry a script as an SVG can.
const IMAGE_TYPES = [
  { mediaType: 'image/png', signature: '89504e470d0a1a0a' },
  { mediaType: 'image/jpeg', signature: 'ffd8ff' },
];

function readImage(base64: string) {
  const content = Buffer.from(base64, 'base64');
  const opening = content.subarray(0, 8).toString('hex');
  const type = IMAGE_TYPES.find(({ signature }) =>
    opening.startsWith(signature),
  );
  if (!type) throw Problem.at('imageBase64', 'imageUnreadable');
  return { content, mediaType: type.mediaType };
}

const LIST_ARTICLES = `
  select id, title ->> $1 as title, summary ->> $1 as summary, body ->> $1 as body, category, project,
    replace('${getArticleImage.path}', ':hash', image_hash) as image_url, published_at
  from articles
  where published_at <= $2
    and ($3::text is null or (project is not null) = ($3 = 'project'))
    and ($4::text is null or category = $4)
    and not exists (select from unnest($5::text[]) word where strpos(search ->> $1, word) = 0)
    and ($6::text is null or (published_at, id) < ((select published_at from articles where id = $6), $6))
  order by published_at desc, id desc limit $7`;

// A correction keeps the article's date, unless it brings one of its own.
const SAVE_ARTICLE = `
  insert into articles (id, title, summary, body, search, category, project, image, image_type,
    image_hash, published_at)
  values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, coalesce($11::timestamptz, $12))
  on conflict (id) do update set title = $2, summary = $3, body = $4, search = $5, category = $6,
    project = $7, image = $8, image_type = $9, image_hash = $10,
    published_at = coalesce($11, articles.published_at)`;

export const articleRoutes = [
  route(listArticles, async ({ query }, { db, clock }) => {
    const {
      language,
      kind,
      category,
      search = '',
      cursor,
      limit = DEFAULT_PAGE_SIZE,
    } = query;
    const articles = await db.unprepared<Article>(LIST_ARTICLES, [
      language,
      clock.now(),
      kind,
      category,
      searchWords(search),
      cursor,
      limit + 1,
    ]);
    return pageById(articles, limit);
  }),

  route(getArticleImage, async ({ params, response }, { db }) => {
    const { image, imageType } = await db.find<{
      image: Buffer;
      imageType: string;
    }>('select image, image_type from articles where image_hash = $1 limit 1', [
      params.hash,
    ]);
    // The address names the bytes, so a phone may keep them for good, and show them offline.
    response
      .type(imageType)
      .set('Cache-Control', 'public, max-age=31536000, immutable');
    return { content: image };
  }),

  route(publishArticle, async ({ params, body: article }, { db, clock }) => {
    const { title, summary, body, category, project } = article;
    if (project && category === 'ethicalFinance')
      throw Problem.at('category', 'projectNeedsSector');
    const image = readImage(article.imageBase64);
    const searchIn = (language: Language) =>
      foldText(
        searchedTexts({
          title: title[language],
          summary: summary[language],
          body: body[language],
          project,
        }).join(' '),
      );

    await db.run(SAVE_ARTICLE, [
      params.id,
      title,
      summary,
      body,
      { it: searchIn('it'), en: searchIn('en') },
      category,
      project,
      image.content,
      image.mediaType,
      sha256(image.content).toString('hex'),
      article.publishedAt,
      clock.now(),
    ]);
  }),

  route(withdrawArticle, async ({ params }, { db }) => {
    await db.find('delete from articles where id = $1 returning id', [
      params.id,
    ]);
  }),
];
