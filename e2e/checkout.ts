export const AUTHORISE_BUTTON = /^(Send|Pay|Invia|Paga) €?\d/;

/** On Review, types the code from the SMS and confirms. */
export async function authoriseByCode(phone) {
  await phone.enterCode();
  await phone.tap(AUTHORISE_BUTTON);
}
