export const AUTHORISE_BUTTON = /^(Send|Pay|Invia|Paga) €?\d/;

/** On Review, types the code from the SMS and confirms. */
export async function authoriseByCode(phone) {
  await phone.enterCode();
  await phone.tap(AUTHORISE_BUTTON);
}

/** From any tab, opens one of the Pay hub's tiles. */
export async function openTile({ phone, t }, tile) {
  await phone.tap(t('common.tabs.Pay'));
  await phone.text(t('payments.hub.send')).waitFor();
  await phone.tap(t(`payments.hub.${tile}`));
}

/** Ten euros with Iliad, for the customer's own number. */
export async function fillOwnTopUp({ phone, t }) {
  await openTile({ phone, t }, 'topUp');
  await phone.tap(t('topUps.myNumber'));
  await phone.tap('Iliad');
  await phone.tap(/^€?10(\s€)?$/);
}

export async function fillTransfer(
  { phone, t },
  payee,
  { kind = 'instantTransfer', amount = '40', purpose = '' } = {},
) {
  await openTile({ phone, t }, kind);
  await phone.fill({
    [t('transfers.payee')]: payee.name,
    IBAN: payee.iban,
    [t('common.amount')]: amount,
    [t('transfers.purpose')]: purpose,
  });
}

/** Fills an F24 row's sheet, by the names of its columns. */
export async function fillRow({ phone, t }, columns) {
  for (const [column, text] of Object.entries(columns))
    await phone.field(t(`taxes.row.${column}`)).fill(text);
}
