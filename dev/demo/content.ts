import { addDays, romeMoment, type Day } from '../../domain/calendar/days';
import * as backoffice from '../../domain/content/backoffice';
import { foldText } from '../../domain/text';
import type { HttpClient } from '../httpClient';
import { BRANCHES } from './content/branches';
import { CONTACTS } from './content/contacts';
import { loanBook } from './content/loanBook';
import { artworkOf } from './content/piece';
import { PIECES } from './content/pieces';
import type { DemoPart } from './demoPart';

export async function publishContent({ call }: HttpClient, today: Day) {
  await Promise.all([
    call(backoffice.publishLoanBook, { body: loanBook(today) }),
    call(backoffice.publishContacts, { body: { items: CONTACTS } }),
    ...BRANCHES.map(body =>
      call(backoffice.publishBranch, {
        params: { id: foldText(body.city) },
        body,
      }),
    ),
    ...PIECES.map(({ id, daysAgo, ...piece }) =>
      call(backoffice.publishArticle, {
        params: { id },
        body: {
          ...piece,
          imageBase64: artworkOf(id),
          publishedAt: romeMoment(
            addDays(today, -daysAgo),
            '09:00',
          ).toISOString(),
        },
      }),
    ),
  ]);
}

export const content: DemoPart = {
  seed: ({ bank, today }) => publishContent(bank.backoffice, today),
};
