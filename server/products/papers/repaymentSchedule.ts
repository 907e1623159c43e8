import type { LoanQuote } from '../../../domain/products/loanQuote';
import type { Voice } from '../../../domain/products/productRules';
import { addressee, type Paper, type Parties } from './paper';

export function repaymentSchedule(
  quote: LoanQuote,
  parties: Parties,
  voice: Voice,
): Paper {
  const { say, money } = voice;
  const fee = money(quote.feePerInstalmentCents);
  const amountTitles = [
    say('Rata', 'Instalment'),
    say('Capitale', 'Principal'),
    say('Interessi', 'Interest'),
    say('Debito residuo', 'Debt left'),
  ];
  return {
    title: say('Piano di ammortamento', 'Repayment schedule'),
    blocks: [
      {
        paragraph: say(
          `Ammortamento alla francese di ${money(quote.amountCents)}, TAN fisso ${voice.rate(quote.tan)}, TAEG ${voice.rate(quote.taeg)}. La prima rata scade un mese dopo l’erogazione e l’ultima assorbe gli arrotondamenti. Spese di incasso: ${fee} per rata.`,
          `Level repayment of ${money(quote.amountCents)} at a fixed TAN of ${voice.rate(quote.tan)}, TAEG ${voice.rate(quote.taeg)}. The first instalment falls due one month after the payout, and the last absorbs the rounding. Collection fee: ${fee} per instalment.`,
        ),
      },
      {
        table: {
          columns: [
            { title: say('N.', 'No.'), share: 1 },
            ...amountTitles.map(title => ({
              title,
              share: 3,
              align: 'right' as const,
            })),
          ],
          rows: quote.schedule.map(
            ({ number, principalCents, interestCents, remainingCents }) => [
              String(number),
              ...[
                principalCents + interestCents,
                principalCents,
                interestCents,
                remainingCents,
              ].map(money),
            ],
          ),
        },
      },
      addressee(parties, voice),
    ],
  };
}
