import { beforeAll, describe, expect, test } from 'vitest';
import { publishContent } from '../../dev/demo/content';
import { BRANCHES } from '../../dev/demo/content/branches';
import { CONTACTS } from '../../dev/demo/content/contacts';
import { loanBook } from '../../dev/demo/content/loanBook';
import { artworkOf } from '../../dev/demo/content/piece';
import { PIECES } from '../../dev/demo/content/pieces';
import { bankForTests } from '../../dev/testing/bankForTests';
import { HOUR_MS } from '../../domain/calendar/days';
import * as api from '../../domain/content/api';
import { passesFilter } from '../../domain/content/article';
import * as backoffice from '../../domain/content/backoffice';
import { later } from '../clock';

const TODAY = '2027-01-07';
const bank = bankForTests({ now: `${TODAY}T10:00:00+01:00` });
beforeAll(() => publishContent(bank.backoffice, TODAY));

const read = async (endpoint, query = {}) =>
  (await bank.guest.call(endpoint, { query })).items;
const articleIds = async query =>
  (await read(api.listArticles, query)).map(({ id }) => id);
const inHours = hours => later(bank.clock.now(), hours * HOUR_MS).toISOString();

describe('articles', () => {
  const params = { id: 'fresh' };
  const publish = change =>
    bank.backoffice.call(backoffice.publishArticle, {
      params,
      body: { ...PIECES[0], imageBase64: artworkOf(PIECES[0].id), ...change },
    });

  test('need no token, come in either language, and each has a picture of its own', async () => {
    const articles = await read(api.listArticles);
    expect(api.listArticles.response.isValidSync({ items: articles })).toBe(
      true,
    );
    expect(articles[0]).toMatchObject({
      title: 'Il paese che produce la sua energia',
      project: { lentCents: 86_000_000 },
    });
    expect((await read(api.listArticles, { language: 'en' }))[0].title).toBe(
      'The village that makes its own power',
    );
    expect(new Set(articles.map(({ imageUrl }) => imageUrl)).size).toBe(
      PIECES.length,
    );

    const { headers, body } = await bank.guest.send(
      'GET',
      articles[0].imageUrl,
    );
    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cache-control': expect.stringContaining('immutable'),
    });
    expect(body.toString('base64')).toBe(artworkOf('village-wind'));
  });

  test('pages join up with no gap or repeat', async () => {
    const first = await bank.guest.call(api.listArticles, {
      query: { limit: 8 },
    });
    const rest = await articleIds({ limit: 8, cursor: first.nextCursor });
    expect([...first.items.map(({ id }) => id), ...rest]).toEqual(
      await articleIds(),
    );
  });

  test.each([
    [{ search: ' MERCOLEDI  biblioteca' }, ['book-van']],
    [{ search: "ponte d'acqua" }, ['solar-well']],
    [{ search: '%' }, []],
    [{ category: 'culture' }, ['audience-theatre', 'book-van']],
    [{ kind: 'article', search: 'torino' }, ['money-at-night']],
  ])(
    '%j finds the same on the server as on a phone that is offline',
    async (filter, ids) => {
      expect(await articleIds(filter)).toEqual(ids);
      expect(
        (await read(api.listArticles))
          .filter(article => passesFilter(article, filter))
          .map(({ id }) => id),
      ).toEqual(ids);
    },
  );

  test('appear at their time, keep it when corrected, and go when withdrawn', async () => {
    const publishedAt = inHours(1);
    await publish({ publishedAt });
    expect(await articleIds()).not.toContain('fresh');

    bank.clock.advance(2 * HOUR_MS);
    await publish({ title: { it: 'Corretto', en: 'Corrected' } });
    expect((await read(api.listArticles))[0]).toMatchObject({
      title: 'Corretto',
      publishedAt,
    });

    await bank.backoffice.call(backoffice.withdrawArticle, { params });
    expect(await articleIds()).not.toContain('fresh');
  });

  test.each([
    [
      { imageBase64: btoa('<svg xmlns="http://www.w3.org/2000/svg"/>') },
      { imageBase64: 'imageUnreadable' },
    ],
    [{ category: 'ethicalFinance' }, { category: 'projectNeedsSector' }],
    [{ publishedAt: '2027-02-30T10:00:00Z' }, { publishedAt: 'dateInvalid' }],
    [{ title: { it: 'Solo italiano' } }, { 'title.en': 'required' }],
  ])('refuse %j', async (change, fields) => {
    await expect(publish(change)).rejects.toMatchObject({ fields });
  });
});

test('the latest loan book is shown, and one must name all six sectors', async () => {
  const publish = body =>
    bank.backoffice.call(backoffice.publishLoanBook, { body });
  const book = loanBook(TODAY);
  await publish({ ...book, asOf: '2026-06-30' });
  expect(await bank.guest.call(api.getLoanBook)).toEqual({ loanBook: book });

  await expect(
    publish({ ...book, sectors: book.sectors.with(1, book.sectors[0]) }),
  ).rejects.toMatchObject({ fields: { sectors: 'invalid' } });
  await expect(publish({ ...book, asOf: '2027-12-31' })).rejects.toMatchObject({
    code: 'dateInFuture',
  });
});

test('branches are listed by city until withdrawn', async () => {
  const [bari] = BRANCHES;
  expect((await read(api.listBranches, { language: 'en' }))[0]).toEqual({
    ...bari,
    id: 'bari',
    hours: bari.hours.en,
  });
  await bank.backoffice.call(backoffice.withdrawBranch, {
    params: { id: 'bari' },
  });
  expect((await read(api.listBranches))[0].city).toBe('Bologna');
});

test('contacts keep their order, and a phone line must be a number', async () => {
  expect((await read(api.listContacts)).map(({ label }) => label)).toEqual(
    CONTACTS.map(({ label }) => label.it),
  );
  await expect(
    bank.backoffice.call(backoffice.publishContacts, {
      body: { items: [{ ...CONTACTS[0], value: 'chiamaci' }] },
    }),
  ).rejects.toMatchObject({ fields: { 'items[0].value': 'invalid' } });
});

test('a service notice shows only between its times', async () => {
  const publish = times =>
    bank.backoffice.call(backoffice.publishServiceNotice, {
      params: { id: 'works' },
      body: {
        tone: 'warning',
        text: { it: 'Lavori in corso', en: 'Work under way' },
        ...times,
      },
    });
  await expect(publish({ endsAt: inHours(-1) })).rejects.toMatchObject({
    code: 'periodReversed',
  });

  await publish({ startsAt: inHours(1), endsAt: inHours(2) });
  expect(await read(api.listServiceNotices)).toEqual([]);
  bank.clock.advance(HOUR_MS);
  expect(await read(api.listServiceNotices)).toEqual([
    { id: 'works', tone: 'warning', text: 'Lavori in corso' },
  ]);
  bank.clock.advance(HOUR_MS);
  expect(await read(api.listServiceNotices)).toEqual([]);
});
