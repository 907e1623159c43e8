import fc from 'fast-check';
import { scrubReport } from './scrubReport';

const personalData = fc.oneof(
  fc.stringMatching(/^[1-9]\.\d{3},\d\d €$/),
  fc.stringMatching(/^IT\d\d[A-Z]\d{22}$/),
  fc.stringMatching(/^IT\d\d( \d{4}){5}$/),
  fc.stringMatching(/^[A-Z]{6}\d\d[A-Z]\d\d[A-Z]\d{3}[A-Z]$/),
  fc.stringMatching(/^\+39 3\d\d \d{7}$/),
  fc.stringMatching(/^[A-Z][a-z]{3,6}[aoò] (D')?[A-Z][a-z]{3,8}i$/),
  fc.base64String({ minLength: 43, maxLength: 44 }),
);

const reportHolding = (data, message) => ({
  message,
  transaction: data,
  user: { id: data },
  tags: { payee: data },
  extra: { __serialized__: data },
  contexts: { device: { name: data } },
  request: { url: `/v1/movements?search=${data}` },
  breadcrumbs: [{ message }],
  exception: {
    values: [
      {
        type: data,
        value: message,
        mechanism: { type: 'generic', data: { argument: data } },
        stacktrace: {
          frames: [
            { filename: `app:///${data}`, function: data },
            {
              filename: 'app:///main.jsbundle',
              vars: { data },
              context_line: data,
            },
          ],
        },
      },
    ],
  },
});

test('no part of an amount, IBAN, tax code, phone number, name or token survives', () => {
  const glue = fc.constantFrom(' ', '', '=', ': ', '"', '\n');
  fc.assert(
    fc.property(personalData, glue, glue, (data, before, after) => {
      const message = `Cannot read${before}${data}${after}of undefined`;
      const sent = JSON.stringify(scrubReport(reportHolding(data, message)));
      for (const part of data.split(/[ ,]/)) expect(sent).not.toContain(part);
    }),
  );
});

test('a report that is not an error is dropped', () => {
  expect(scrubReport({ message: 'Giulia signed in' })).toBeNull();
});
