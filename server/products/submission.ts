import { PRODUCT_RULES } from '../../domain/products/products';
import { Problem } from '../http/Problem';
import { placeHold } from '../ledger/holds';
import type { SigningRules } from '../signatures/signing';
import { lockApplication, type OwnedApplication } from './applications';
import { PRODUCT_HANDLERS } from './handlers';

export const submission: SigningRules<OwnedApplication> = {
  async lock(db, subject) {
    const application = await lockApplication(db, subject);
    if (application.signature) throw new Problem('alreadySigned');
    if (application.outdated) throw new Problem('offerChanged');
    return application;
  },

  action(application) {
    const { it, en } =
      PRODUCT_HANDLERS[application.product].describe(application);
    return {
      it: `firmare la richiesta di ${it}`,
      en: `sign your application for ${en}`,
    };
  },

  async onSigned(tx, application, at) {
    const { id, product, language } = application;
    await tx.run(
      "update applications set status = 'underReview', signed_at = $2 where id = $1",
      [id, at],
    );
    const needed = PRODUCT_HANDLERS[product].fundsNeeded?.(application);
    if (!needed) return;
    const description = PRODUCT_RULES[product].name[language];
    await placeHold(tx, {
      ...needed,
      id,
      at,
      description,
      category: 'savings',
    });
  },
};
