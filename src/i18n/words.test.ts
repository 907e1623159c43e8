import { createI18n } from '.';
import { ERROR_STATUS } from '../../domain/api/errorCodes';
import { problemSchema } from '../../domain/api/problem';
import { english } from './en';
import { italian } from './it';

const flatten = (words, path = '') =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[path + name, value]]
      : flatten(value, `${path}${name}.`),
  );

const placeholdersIn = text => [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();

const singular = key => key.replace(/_(one|other)$/, '');

test('both languages have the same keys, with the same placeholders', () => {
  const outline = words =>
    Object.fromEntries(
      flatten(words).map(([key, text]) => [key, placeholdersIn(text)]),
    );
  expect(outline(english)).toEqual(outline(italian));
});

describe.each([
  ['Italian', italian],
  ['English', english],
])('%s', (_, words) => {
  const texts = flatten(words);
  const sentences = flatten(words.errors);

  test('has no empty text, stray space or straight apostrophe', () => {
    expect(texts.filter(([, text]) => /^$|^ | $| {2}|'/.test(text))).toEqual(
      [],
    );
  });

  test('has both forms of every plural', () => {
    const stems = form =>
      texts.flatMap(([key]) => (key.endsWith(form) ? singular(key) : []));
    expect(stems('_one')).toEqual(stems('_other'));
  });

  test('has a sentence for every error code, and for nothing else', () => {
    expect(new Set(sentences.map(([key]) => singular(key)))).toEqual(
      new Set([...Object.keys(ERROR_STATUS), 'offline', 'timeout']),
    );
  });

  test('quotes in its errors only facts that the server can send', () => {
    const facts = ['count', ...Object.keys(problemSchema.fields)];
    const quoted = sentences.flatMap(([, text]) => placeholdersIn(text));
    expect(quoted.filter(name => !facts.includes(name))).toEqual([]);
  });
});

test.each([
  ['7 gen', 'Fino al 7 gen'],
  ['8 gen', 'Fino all’8 gen'],
  ['11 gen', 'Fino all’11 gen'],
  ['18 gen', 'Fino al 18 gen'],
])('an Italian article suits the sound of %s', (to, written) => {
  expect(createI18n('it').t('accounts.filters.until', { to })).toBe(written);
});
