/** Opens one of the Pay hub's tiles. */
export async function openTile({ phone, t }, tile) {
  await phone.tap(t('common.tabs.Pay'));
  await phone.tap(t(`payments.hub.${tile}`));
}

/** Fills an F24 row's sheet, by the names of its columns. */
export const fillRow = ({ phone, t }, columns) =>
  phone.fill(
    Object.fromEntries(
      Object.entries(columns).map(([column, text]) => [
        t(`taxes.row.${column}`),
        text,
      ]),
    ),
  );
