import type * as italian from '../it/investments';

export const words: typeof italian.words = {
  title: 'Investments',
  proposals: 'Proposals',
  sincePurchase: '{{gain}} since purchase',
  offline: 'You are offline. Figures as of {{moment}}',
  allocation: 'Portfolio allocation',
  positions: 'Positions',
  types: {
    fund: 'Ethical funds',
    govBond: 'Government bonds',
    bankBond: 'Bank bonds',
    bankShare: 'Shares',
  },
  type: {
    fund: 'Ethical fund',
    govBond: 'Government bond',
    bankBond: 'The bank’s bond',
    bankShare: 'The bank’s shares',
  },
  empty: {
    title: 'No investments yet',
    message: 'Grow your savings without financing weapons or fossil fuels.',
    action: 'Visit the Shop',
  },
  catalogue: {
    title: 'Funds and securities',
    invitation: 'Choose what to invest in',
    search: 'Search by name or ISIN',
    emptyTitle: 'No securities found',
    emptyMessage: 'Try another name, or ask your adviser.',
  },
  chart: {
    range: 'Period',
    ranges: { '1m': '1M', '6m': '6M', '1y': '1Y', '3y': '3Y' },
    rangeNames: {
      '1m': 'one month',
      '6m': 'six months',
      '1y': 'one year',
      '3y': 'three years',
    },
    prices: 'Price history',
    priceOn: 'Price on {{day}}',
    spoken:
      '{{label}}: from {{first}} on {{firstDay}} to {{last}} on {{lastDay}}. Low {{low}}, high {{high}}.',
    tooShort: 'The chart will appear as new figures arrive.',
  },
  position: {
    title: 'Your position',
    quantity: 'Quantity',
    sellable: 'Available to sell',
    avgPrice: 'Average price paid',
    cost: 'Invested',
    value: 'Value',
    gain: 'Gain or loss',
    accrued: 'Interest accrued so far',
  },
  instrument: {
    about: 'In brief',
    isin: 'ISIN',
    risk: 'Risk {{level}} out of {{highest}}',
    coupon: 'Gross yearly coupon',
    nextCoupon: 'Next coupon',
    maturity: 'Maturity',
    bondQuote:
      'The price is a percentage of the nominal value, without accrued interest.',
    warning:
      'The value can fall as well as rise. Past results are no guarantee of future ones.',
  },
  action: { buy: 'Buy', sell: 'Sell' },
  side: { buy: 'Purchase', sell: 'Sale' },
  account: { buy: 'From account', sell: 'To account' },
  form: {
    quantity: {
      fund: 'Number of units',
      govBond: 'Nominal value',
      bankBond: 'Nominal value',
      bankShare: 'Number of shares',
    },
    step: {
      fund: 'Fractions too, up to three decimals',
      govBond: 'In lots of €1,000',
      bankBond: 'In lots of €1,000',
      bankShare: 'Whole shares only',
    },
    sellable: 'You can sell {{quantity}}',
    sellAll: 'Sell all',
    estimateHint: 'Enter a quantity to see the estimate, fees included.',
    noAccount:
      'To place an order you need a current account that is not hidden.',
  },
  figures: {
    lastPrice: 'Last price',
    fillPrice: 'Execution price',
    accrued: 'Accrued interest',
    estimated: { buy: 'Estimated cost', sell: 'Estimated proceeds' },
    final: { buy: 'Total debited', sell: 'Total credited' },
    settlement: 'Value date',
  },
  review: {
    title: 'Review and authorise',
    heading: {
      buy: 'Purchase at market · estimate',
      sell: 'Sale at market · estimate',
    },
    margin:
      'We will set aside {{max}}: the estimate plus a {{margin}}% margin on the price. You will not pay more, and the rest comes back to you.',
    saleTerms:
      'The market sets the final price, which may differ from the estimate. Proceeds are before tax.',
    confirm: { buy: 'Confirm purchase', sell: 'Confirm sale' },
  },
  orders: {
    title: 'Orders',
    invitation: 'Your purchases and sales',
    open_one: 'One order is waiting for the market',
    open_other: '{{count}} orders are waiting for the market',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Every purchase and sale will be here, with its outcome.',
  },
  status: {
    awaitingAuth: 'To authorise',
    submitted: 'Submitted',
    filled: 'Filled',
    cancelled: 'Cancelled',
    rejected: 'Rejected',
  },
  order: {
    heading: {
      awaitingAuth: 'Order not yet authorised',
      submitted: 'Order submitted',
      filled: 'Order filled',
      cancelled: 'Order cancelled',
      rejected: 'Order rejected',
    },
    authorised: 'Authorised',
    cancelRequested: 'Cancellation requested',
    waiting: 'Waiting for the market',
    held: 'Amount set aside',
    cancelPending:
      'We have asked the market to cancel the order. Until it answers, the order may still be filled.',
    untouched: {
      buy: 'You have not been charged.',
      sell: 'Your holding is unchanged.',
    },
    reasons: {
      priceAboveLimit: 'The price rose past the margin you authorised.',
      notTraded: 'The market is not trading this security right now.',
      noCounterparty: 'Nobody took the other side of the order in time.',
      tooManyWrongCodes: 'You entered too many wrong codes.',
    },
    cancel: 'Cancel order',
    cancelTitle: 'Cancel this order?',
    cancelMessage:
      'If the market has not filled it yet, we will withdraw it at no cost.',
    cancelConfirm: 'Yes, cancel it',
    keep: 'No, keep it',
  },
  pension: {
    title: 'Pension fund',
    invitation: 'Save today for tomorrow',
    balance: 'Balance',
    onContributions: '{{gain}} on contributions',
    history: 'Balance history',
    contributions: 'Contributions',
    sources: {
      memberCents: 'From you',
      employerCents: 'From your employer',
      severanceCents: 'Severance pay (TFR)',
    },
    toDate: 'Total to date',
    return: 'Return',
    line: 'Investment line',
    memberSince: 'Member since',
    lines: {
      guaranteed: 'Guaranteed line',
      prudent: 'Cautious line',
      balanced: 'Balanced line',
      growth: 'Growth line',
    },
    lineNotes: {
      guaranteed:
        'Protects what you have paid in. For those close to retirement.',
      prudent: 'Mostly bonds, with a few shares. It moves little.',
      balanced: 'Shares and bonds in similar parts, for steady growth.',
      growth: 'Mostly shares. For those with many years still ahead.',
    },
    emptyTitle: 'No pension fund yet',
    emptyMessage: 'An adviser can help you choose the right line and join.',
    emptyAction: 'Find an adviser',
  },
};

export const errors: typeof italian.errors = {
  isinInvalid: 'This ISIN is not valid.',
  instrumentTypeFixed: 'A security’s type cannot be changed.',
  instrumentNotTraded: 'This security cannot be bought or sold at the moment.',
  quantityFormat: 'Write the quantity in figures.',
  quantityAmbiguous:
    'Thousands or decimals? Write thousands with no separator, and decimals after a point.',
  quantityNotPositive: 'The quantity must be more than zero.',
  quantityTooLarge: 'The quantity is too large.',
  quantityDecimals: 'Units have at most three decimals.',
  quantityNotWhole: 'Shares can only be traded whole.',
  quantityNotInLots: 'The nominal value must be a multiple of €1,000.',
  insufficientUnits: 'That is more than you can sell.',
  orderTooSmall: 'The smallest purchase is {{limitCents}}.',
  orderTooLarge: 'An order cannot exceed {{limitCents}}.',
  orderNotCovered:
    'With fees and margin this needs {{dueCents}}, but your account has {{remainingCents}}.',
  orderNotOpen: 'This order has already been authorised or cancelled.',
  orderExpired: 'The estimate has expired. Go back to get a new one.',
  orderNotCancellable:
    'The market has already closed this order, so it can no longer be cancelled.',
};
