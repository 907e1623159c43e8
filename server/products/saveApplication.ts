import { spendableCents } from '../../domain/accounts/account';
import type { InputOf } from '../../domain/api/endpoint';
import { romeDay } from '../../domain/calendar/days';
import type * as api from '../../domain/products/api';
import {
  PRODUCT_RULES,
  type ProductTerms,
} from '../../domain/products/products';
import { findPayingAccount } from '../accounts/accounts';
import { spendQuota } from '../auth/quota';
import { findCustomer } from '../customers/customers';
import type { Queries } from '../database/database';
import { Problem } from '../http/Problem';
import { validate } from '../http/validate';
import { newReference } from '../reference';
import type { Services } from '../services';
import { replaceDocuments, type Subject } from '../signatures/documents';
import { findApplication, lockApplication } from './applications';
import { PRODUCT_HANDLERS } from './handlers';
import { readOffers } from './offers';
import { renderPapers } from './renderPapers';

type Request = InputOf<typeof api.saveApplication>['body'];

const DOCUMENTS_QUOTA = { name: 'applications', perMinute: 20 };

async function readTerms(db: Queries, { product, params }: Request) {
  const rules = PRODUCT_RULES[product];
  const conditions = (await readOffers(db))[product];
  if (!conditions) throw new Problem('productNotOffered');

  const terms = {
    product,
    conditions,
    params: validate(rules.paramsSchema, params),
  } as ProductTerms;
  const misfit = rules.findMisfit(terms);
  if (misfit)
    throw Problem.at(misfit.field, misfit.code, {
      limitCents: misfit.limitCents,
    });
  return terms;
}

async function findLinkedIban(
  db: Queries,
  customerId: string,
  terms: ProductTerms,
) {
  if (!('accountId' in terms.params)) return undefined;
  const account = await findPayingAccount(
    db,
    customerId,
    terms.params.accountId,
  );
  const needed = PRODUCT_HANDLERS[terms.product].fundsNeeded?.(terms);
  const remainingCents = Math.max(spendableCents(account), 0);
  if (needed && needed.amountCents > remainingCents)
    throw Problem.at('amountCents', 'insufficientFunds', { remainingCents });
  return account.iban;
}

// Touches no row if nothing changed, so that the documents stay opened.
const SAVE_DRAFT = `
  insert into applications as draft
    (customer_id, product, params, conditions, language, reference, created_at)
  values ($1, $2, $3, $4, $5, $6, $7)
  on conflict (customer_id, product) where status = 'draft' do update
    set params = $3, conditions = $4, language = $5, reference = $6, created_at = $7
    where (draft.params, draft.conditions, draft.language) <> ($3, $4, $5)`;

/** A customer has one unsigned application for each product, so saving twice makes no second one. */
export async function saveApplication(
  services: Services,
  customerId: string,
  request: Request,
) {
  const { db, clock } = services;
  const terms = await readTerms(db, request);
  const iban = await findLinkedIban(db, customerId, terms);
  await spendQuota(services, customerId, DOCUMENTS_QUOTA);

  const customer = await findCustomer(db, customerId);
  const language = request.language ?? customer.language;
  const madeAt = clock.now();
  const reference = newReference(romeDay(madeAt), 'PRT');
  const documents = await renderPapers(
    terms,
    { customer, iban, reference, madeAt },
    language,
  );

  return db.transaction(async tx => {
    const { product, params, conditions } = terms;
    const changed = await tx.run(SAVE_DRAFT, [
      customerId,
      product,
      params,
      conditions,
      language,
      reference,
      madeAt,
    ]);
    const draft = await tx.find<Subject>(
      `select id, customer_id from applications
       where customer_id = $1 and product = $2 and status = 'draft'`,
      [customerId, product],
    );
    if (changed) await replaceDocuments(tx, draft, documents);
    return findApplication(tx, draft);
  });
}

export const discardApplication = ({ db }: Services, subject: Subject) =>
  db.transaction(async tx => {
    const { signature } = await lockApplication(tx, subject);
    if (signature) throw new Problem('alreadySigned');
    await replaceDocuments(tx, subject, []);
    await tx.run('delete from applications where id = $1', [subject.id]);
  });
