/** From any tab, opens the transfer form and fills it in. */
export async function fillTransfer(
  { phone, t },
  payee,
  { kind = 'instantTransfer', amount = '40', purpose = '' } = {},
) {
  await phone.tap(t('payments.title'));
  await phone.control(t(`payments.hub.${kind}`), { exact: true }).click();
  await phone.fill({
    [t('transfers.payee')]: payee.name,
    IBAN: payee.iban,
    [t('common.amount')]: amount,
    [t('transfers.purpose')]: purpose,
  });
}
