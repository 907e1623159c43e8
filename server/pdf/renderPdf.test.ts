import { expect, test } from 'vitest';
import { pdfText } from '../../dev/testing/pdfText';
import { renderPdf } from './renderPdf';

const render = blocks =>
  renderPdf({
    title: 'Statement',
    language: 'en',
    createdAt: new Date('2027-01-07T10:00:00Z'),
    blocks,
  });

test('a letter that an earlier document drew only under an accent is still text', async () => {
  await render([{ paragraph: 'Ù Ž ž ý' }]);
  expect(await pdfText(await render([{ paragraph: 'UZzy' }]))).toContain(
    'UZzy',
  );
});

test('a long table keeps every row, and each numbered page repeats its header', async () => {
  const rows = Array.from({ length: 70 }, (_, index) => [`Row ${index}.`]);
  const text = await pdfText(
    await render([
      { table: { columns: [{ title: 'Description', share: 1 }], rows } },
    ]),
  );
  expect(text.match(/Row \d+\./g)).toEqual(rows.flat());
  expect(text.match(/Description/g)).toHaveLength(3);
  expect(text.match(/Page \d of \d/g)).toEqual([
    'Page 1 of 3',
    'Page 2 of 3',
    'Page 3 of 3',
  ]);
});

test("a customer's text stays text", async () => {
  const paragraph = 'Niccolò Łukasz ) Tj ET <b>(€\\ endstream';
  expect(await pdfText(await render([{ paragraph }]))).toContain(paragraph);
});

test('the same content gives the same bytes', async () => {
  const blocks = [{ heading: 'Terms' }, { bullets: ['One', 'Two'] }];
  expect((await render(blocks)).equals(await render(blocks))).toBe(true);
});
