import type { Movement } from '../../../domain/accounts/movement';

/** A payment that settles between two pages comes first as pending and then as booked. */
export function joinPages(pages: { items: Movement[] }[]) {
  const bookedAfter = (page: number, { operationId }: Movement) =>
    operationId &&
    pages
      .slice(page + 1)
      .some(({ items }) =>
        items.some(later => later.operationId === operationId),
      );

  return pages.flatMap(({ items }, page) =>
    items.filter(
      movement => !(movement.pending && bookedAfter(page, movement)),
    ),
  );
}
