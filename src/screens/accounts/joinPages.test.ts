import { joinPages } from './joinPages';

const held = (id, operationId = null) => ({ id, operationId, pending: true });
const booked = (id, operationId = null) => ({
  id,
  operationId,
  pending: false,
});
const idsOf = (...pages) =>
  joinPages(pages.map(items => ({ items }))).map(({ id }) => id);

test('a payment that settled between two pages shows once, as booked', () => {
  expect(
    idsOf(
      [held('a', 'rent'), held('b', 'gas')],
      [booked('2', 'rent'), booked('1')],
    ),
  ).toEqual(['b', '2', '1']);
});

test('movements that belong to no payment are never taken for each other', () => {
  expect(idsOf([held('a')], [booked('1')])).toEqual(['a', '1']);
});
