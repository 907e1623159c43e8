import type { Language } from '../../domain/language';
import { voiceOf } from '../../domain/products/productRules';
import {
  PRODUCT_RULES,
  type ProductTerms,
} from '../../domain/products/products';
import { renderPdf } from '../pdf/renderPdf';
import { countPages } from '../signatures/pages';
import { PRODUCT_HANDLERS } from './handlers';
import type { Parties } from './papers/paper';

export function renderPapers(
  terms: ProductTerms,
  parties: Parties,
  language: Language,
) {
  const papers = PRODUCT_HANDLERS[terms.product].papers(
    terms,
    parties,
    voiceOf(language),
  );
  return Promise.all(
    papers.map(async ({ title, blocks }) => {
      const content = await renderPdf({
        title,
        subtitle: PRODUCT_RULES[terms.product].name[language],
        language,
        createdAt: parties.madeAt,
        footer: parties.reference,
        blocks,
      });
      return { title, content, pageCount: await countPages(content) };
    }),
  );
}
