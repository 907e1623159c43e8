import type { Area } from '../area';

export const ledger: Area = {
  routes: [],
  invariants: {
    'Every posting sums to zero': `
      select posting_key as id from entries group by posting_key having sum(amount_cents) <> 0`,
    'Every balance equals its entries': `
      select id from accounts
      left join (select account_id as id, sum(amount_cents) from entries group by 1) booked using (id)
      where balance_cents <> coalesce(booked.sum, 0)`,
    'Every held amount equals its holds': `
      select id from accounts
      left join (select account_id as id, sum(amount_cents) from holds group by 1) held using (id)
      where held_cents <> coalesce(held.sum, 0)`,
  },
};
