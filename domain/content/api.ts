import { endpoint } from '../api/endpoint';
import { listOf, pageQuery } from '../api/schemas';
import { object, string } from '../api/yup';
import { articleFilterSchema, articleSchema } from './article';
import { branchSchema } from './branch';
import { contactSchema } from './contact';
import { loanBookSchema } from './loanBook';
import { languageQuery } from './published';
import { serviceNoticeSchema } from './serviceNotice';

export const getLoanBook = endpoint({
  method: 'GET',
  path: '/v1/loan-book',
  summary:
    'Read what the bank lends to each sector, which is null until it is published',
  access: 'public',
  response: object({ loanBook: loanBookSchema.nullable() }),
});

export const listArticles = endpoint({
  method: 'GET',
  path: '/v1/articles',
  summary: 'List articles and funded-project stories, newest first',
  access: 'public',
  query: articleFilterSchema.concat(languageQuery).shape(pageQuery),
  response: listOf(articleSchema),
});

export const getArticleImage = endpoint({
  method: 'GET',
  path: '/v1/article-images/:hash',
  summary: "Fetch an article's PNG or JPEG picture",
  access: 'public',
  params: object({
    hash: string()
      .required()
      .matches(/^[\da-f]{64}$/),
  }),
  produces: 'image/*',
});

export const listBranches = endpoint({
  method: 'GET',
  path: '/v1/branches',
  summary: 'List branches and advisers by city',
  access: 'public',
  query: languageQuery,
  response: listOf(branchSchema),
});

export const listContacts = endpoint({
  method: 'GET',
  path: '/v1/contacts',
  summary: 'List the ways to reach the bank',
  access: 'public',
  query: languageQuery,
  response: listOf(contactSchema),
});

export const listServiceNotices = endpoint({
  method: 'GET',
  path: '/v1/service-notices',
  summary: 'List the service notices in force',
  access: 'public',
  query: languageQuery,
  response: listOf(serviceNoticeSchema),
});
