// The names that other programs rely on. The app and the server import each file directly.
export { parseIban } from './identifiers/iban';
export { parseMobileNumber } from './identifiers/mobileNumber';
export { parseTaxCode } from './identifiers/taxCode';
export { parseAmount } from './money/parseAmount';
export { parseScannedCode } from './slips/parseScannedCode';
export { matchPayee } from './transfers/matchPayee';
