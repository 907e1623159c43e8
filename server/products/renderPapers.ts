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

/** Renders one document at a time, so that other calls get a turn in between. */
export async function renderPapers(
  terms: ProductTerms,
  parties: Parties,
  language: Language,
) {
  const papers = PRODUCT_HANDLERS[terms.product].papers(
    terms,
    parties,
    voiceOf(language),
  );
  const documents = [];
  for (const { title, blocks } of papers) {
    const content = await renderPdf({
      title,
      subtitle: PRODUCT_RULES[terms.product].name[language],
      language,
      createdAt: parties.madeAt,
      footer: parties.reference,
      blocks,
    });
    documents.push({ title, content, pageCount: await countPages(content) });
  }
  return documents;
}
