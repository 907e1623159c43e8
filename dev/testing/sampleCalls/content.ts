import type { Endpoint } from '../../../domain/api/endpoint';
import { getArticleImage } from '../../../domain/content/api';
import * as backoffice from '../../../domain/content/backoffice';
import { sha256 } from '../../../server/sha256';
import { BRANCHES } from '../../demo/content/branches';
import { CONTACTS } from '../../demo/content/contacts';
import { loanBook } from '../../demo/content/loanBook';
import { artworkOf } from '../../demo/content/piece';
import { PIECES } from '../../demo/content/pieces';
import { firstOf, sample, todayOf, type Sample } from './sample';

const params = { id: 'sample' };
const { id, daysAgo, ...piece } = firstOf(PIECES);
const article = { params, body: { ...piece, imageBase64: artworkOf(id) } };

const andWithdrawn = (withdrawal: Endpoint, publication: Sample) => [
  publication,
  sample(withdrawal, async scene => {
    await scene.backoffice.call(
      publication.endpoint,
      await publication.prepare(scene),
    );
    return { params };
  }),
];

export const contentSamples = [
  sample(backoffice.publishLoanBook, scene => ({
    body: loanBook(todayOf(scene)),
  })),
  sample(backoffice.publishContacts, () => ({ body: { items: CONTACTS } })),
  ...andWithdrawn(
    backoffice.withdrawArticle,
    sample(backoffice.publishArticle, () => article),
  ),
  ...andWithdrawn(
    backoffice.withdrawBranch,
    sample(backoffice.publishBranch, () => ({
      params,
      body: firstOf(BRANCHES),
    })),
  ),
  ...andWithdrawn(
    backoffice.withdrawServiceNotice,
    sample(backoffice.publishServiceNotice, ({ clock }) => ({
      params,
      body: {
        tone: 'info' as const,
        text: { it: 'Avviso', en: 'Notice' },
        startsAt: clock.now().toISOString(),
      },
    })),
  ),
  sample(getArticleImage, async scene => {
    await scene.backoffice.call(backoffice.publishArticle, article);
    return {
      params: {
        hash: sha256(Buffer.from(article.body.imageBase64, 'base64')).toString(
          'hex',
        ),
      },
    };
  }),
];
