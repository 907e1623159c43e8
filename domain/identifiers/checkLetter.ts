const ODD_POSITION_VALUES = [
  1, 0, 5, 7, 9, 13, 15, 17, 19, 21, 2, 4, 18, 20, 11, 3, 6, 8, 12, 14, 16, 10,
  22, 25, 24, 23,
];

/** The check letter of a codice fiscale, which is also the CIN of an Italian IBAN. */
export function checkLetter(code: string) {
  const sum = [...code].reduce((total, character, index) => {
    const base36 = parseInt(character, 36);
    const value = base36 < 10 ? base36 : base36 - 10;
    return (
      total + (index % 2 === 0 ? (ODD_POSITION_VALUES[value] ?? 0) : value)
    );
  }, 0);
  return String.fromCharCode(65 + (sum % 26));
}
