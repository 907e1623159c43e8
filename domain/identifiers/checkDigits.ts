export const lettersAsNumbers = (code: string) =>
  code.replace(/[A-Z]/g, letter => String(parseInt(letter, 36)));

/** Digit by digit, since these codes are longer than a number holds exactly. */
export const remainder = (digits: string, divisor: number) =>
  [...digits].reduce((rest, digit) => (rest * 10 + Number(digit)) % divisor, 0);

/** Characters three and four of an IBAN or an RF creditor reference. */
export const mod97CheckDigits = (prefix: string, body: string) =>
  String(98 - remainder(lettersAsNumbers(`${body}${prefix}00`), 97)).padStart(
    2,
    '0',
  );

export function passesLuhn(digits: string) {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}
