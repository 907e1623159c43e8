import { bilingual } from '../api/bilingual';
import { endpoint } from '../api/endpoint';
import { moment, oneOf } from '../api/schemas';
import { array, object, string } from '../api/yup';
import { ARTICLE_CATEGORIES, projectSchema } from './article';
import { branchSchema } from './branch';
import { contactSchema } from './contact';
import { loanBookSchema } from './loanBook';
import { slugParams } from './published';
import { serviceNoticeSchema } from './serviceNotice';

const MAX_BODY_LENGTH = 20_000;
/** 1.5 MB, as base64. */
const MAX_IMAGE_LENGTH = 2_000_000;
const MAX_CONTACTS = 12;

const articleBody = () => string().required().trim().max(MAX_BODY_LENGTH);

const withdrawal = (path: string, summary: string) =>
  endpoint({
    method: 'DELETE',
    path,
    summary,
    access: 'backoffice',
    params: slugParams,
  });

export const publishLoanBook = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/loan-book',
  summary:
    'Publish what the bank lends to each of the six sectors; the latest date is shown',
  access: 'backoffice',
  body: loanBookSchema,
});

export const publishArticle = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/articles/:id',
  summary: 'Publish or replace an article or a funded-project story',
  access: 'backoffice',
  params: slugParams,
  body: object({
    title: bilingual(120),
    summary: bilingual(280),
    body: object({ it: articleBody(), en: articleBody() }).required(),
    category: oneOf(ARTICLE_CATEGORIES),
    project: projectSchema,
    imageBase64: string().required().max(MAX_IMAGE_LENGTH),
    publishedAt: moment().optional(),
  }),
});

export const withdrawArticle = withdrawal(
  publishArticle.path,
  'Withdraw an article',
);

export const publishBranch = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/branches/:id',
  summary: 'Publish or replace a branch or an adviser',
  access: 'backoffice',
  params: slugParams,
  body: branchSchema.omit(['id', 'hours']).shape({ hours: bilingual(140) }),
});

export const withdrawBranch = withdrawal(
  publishBranch.path,
  'Withdraw a branch or an adviser',
);

export const publishContacts = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/contacts',
  summary: 'Replace the ways to reach the bank',
  access: 'backoffice',
  body: object({
    items: array(
      contactSchema
        .pick(['kind', 'value'])
        .shape({ label: bilingual(70), note: bilingual(200) })
        .required(),
    )
      .required()
      .min(1)
      .max(MAX_CONTACTS),
  }),
});

export const publishServiceNotice = endpoint({
  method: 'PUT',
  path: '/backoffice/v1/service-notices/:id',
  summary:
    'Show a notice on Home and Welcome, at once and until withdrawn unless times are given',
  access: 'backoffice',
  params: slugParams,
  body: serviceNoticeSchema.pick(['tone']).shape({
    text: bilingual(280),
    startsAt: moment().optional(),
    endsAt: moment().optional(),
  }),
});

export const withdrawServiceNotice = withdrawal(
  publishServiceNotice.path,
  'Withdraw a service notice',
);
