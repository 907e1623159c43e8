import type { Offers, Product } from '../../domain/products/products';
import type { Queries } from '../database/database';

export async function readOffers(db: Queries) {
  const { offers } = await db.find<{ offers: Offers }>(
    "select coalesce(jsonb_object_agg(product, conditions), '{}') as offers from offers",
  );
  return offers;
}

export async function putOnSale(
  db: Queries,
  product: Product,
  conditions: object,
) {
  await db.run(
    `insert into offers (product, conditions) values ($1, $2)
     on conflict (product) do update set conditions = $2`,
    [product, conditions],
  );
}

export async function takeOffSale(db: Queries, product: Product) {
  await db.run('delete from offers where product = $1', [product]);
}
