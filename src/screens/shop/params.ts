import type { Product, TermsOf } from '../../../domain/products/products';
import type { SignaturesParams } from '../signatures/params';

export type ShopParams = SignaturesParams & {
  Product: { product: Product };
  /** `saved` is what an unsigned application holds. It wins over the form's draft. */
  ProductForm: { product: Product; saved?: TermsOf[Product]['params'] };
  Applications: undefined;
  Application: { id: string };
  SignApplication: { id: string };
};
