import * as accounts from './accounts';
import * as auth from './auth';
import * as collections from './collections';
import * as common from './common';
import * as content from './content';
import * as home from './home';
import * as investments from './investments';
import * as payments from './payments';
import * as products from './products';
import * as proposals from './proposals';
import * as quickRepeat from './quickRepeat';
import * as settings from './settings';
import * as signatures from './signatures';
import * as slips from './slips';
import * as taxes from './taxes';
import * as topUps from './topUps';
import * as transfers from './transfers';

export const english = {
  accounts: accounts.words,
  auth: auth.words,
  collections: collections.words,
  common: common.words,
  content: content.words,
  home: home.words,
  investments: investments.words,
  payments: payments.words,
  products: products.words,
  proposals: proposals.words,
  quickRepeat: quickRepeat.words,
  settings: settings.words,
  signatures: signatures.words,
  slips: slips.words,
  taxes: taxes.words,
  topUps: topUps.words,
  transfers: transfers.words,
  errors: {
    ...accounts.errors,
    ...auth.errors,
    ...collections.errors,
    ...common.errors,
    ...content.errors,
    ...home.errors,
    ...investments.errors,
    ...payments.errors,
    ...products.errors,
    ...proposals.errors,
    ...quickRepeat.errors,
    ...settings.errors,
    ...signatures.errors,
    ...slips.errors,
    ...taxes.errors,
    ...topUps.errors,
    ...transfers.errors,
  },
};
