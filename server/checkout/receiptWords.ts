const it = {
  receipt: 'Ricevuta di pagamento',
  summary: 'Riepilogo della disposizione',
  payer: 'Ordinante',
  holder: 'Intestatario',
  taxCode: 'Codice fiscale',
  account: 'Conto di addebito',
  payment: 'Pagamento',
  payee: 'Beneficiario',
  payeeCheck: 'Verifica del beneficiario',
  amount: 'Importo',
  fee: 'Commissioni',
  total: 'Totale',
  record: 'Estremi dell’operazione',
  reference: 'Riferimento Limpida',
  authorisedAt: 'Autorizzato il',
  executionDate: 'Data di esecuzione',
  executedAt: 'Eseguito il',
  returnedAt: 'Restituito il',
  proof:
    'Questa ricevuta attesta che il pagamento è stato eseguito e addebitato sul conto indicato. Conservala come prova di pagamento.',
  noProof: 'Questo documento non è una prova di pagamento.',
  issued: (moment: string) =>
    `Data di emissione: ${moment}. Gli orari sono quelli italiani.`,
};

const en: typeof it = {
  receipt: 'Payment receipt',
  summary: 'Payment order summary',
  payer: 'Payer',
  holder: 'Account holder',
  taxCode: 'Tax code',
  account: 'From account',
  payment: 'Payment',
  payee: 'Payee',
  payeeCheck: 'Payee verification',
  amount: 'Amount',
  fee: 'Fees',
  total: 'Total',
  record: 'Record of the operation',
  reference: 'Limpida reference',
  authorisedAt: 'Authorised on',
  executionDate: 'Execution date',
  executedAt: 'Executed on',
  returnedAt: 'Returned on',
  proof:
    'This receipt confirms that the payment was executed and debited to the account shown. Keep it as proof of payment.',
  noProof: 'This document is not proof of payment.',
  issued: moment => `Issued on ${moment}. All times are Italian time.`,
};

export const RECEIPT_WORDS = { it, en };
