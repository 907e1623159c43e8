import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchPayee } from './matchPayee';
import { GIVEN_NAMES } from './names/givenNames';
import { toSepaText } from './sepaText';

const rows = (table: string) =>
  table
    .trim()
    .split('\n')
    .map(row => row.split('|').map(cell => cell.trim()));

test.each(
  rows(`
    tecla   ZAMBON.            | Tecla Zambon
    Gesue’ Patane'             | Gesuè Patanè
    Malgorzata Zolnierz        | Małgorzata Żołnierz
    Guenther Weiss             | Günther Weiß
    Rocco Dagostino            | Rocco D'Agostino
    Fusco Annamaria            | Anna Maria Fusco
    van der Wal, Femke         | Femke van der Wal
    Gent.ma Dott.ssa Lia Pace  | Lia Pace
    Sala ing. Pio              | Pio Sala
    Uwe Kranz                  | Dr. Uwe Kranz
    Frau Efisio                | Efisio Frau
    Spett.le Flli Moro snc     | F.lli Moro S.n.c.
    Olivo e Pace SpA           | Olivo & Pace S.p.A.
  `),
)('%s matches %s', (typed, holder) => {
  expect(matchPayee(typed, [holder])).toEqual({ result: 'match' });
  expect(matchPayee(toSepaText(holder), [holder])).toEqual({ result: 'match' });
});

test.each(
  rows(`
    Maria Olivo                | Mario Olivo
    Maria Anna Fusco           | Anna Maria Fusco
    Daniel A. Serra            | Daniela Serra
    Ing-Marie Larsson          | Marie Larsson
    Ducio Pazi                 | Duccio Pazzi
    Verga Guiseppe             | Giuseppe Verga
    Nario Olivo                | Mario Olivo
    Christoph Vogt             | Kristof Vogt
    Jada Fusco                 | Giada Fusco
    O. Fusco                   | FUSCO ORESTE
    Gius. Verga                | Giuseppe Verga
    Anamaria Fusco             | Anna Maria Fusco
    Mimmo Greco                | Domenico Greco
    Lia Angelis                | Lia De Angelis
    Duccio Pazzi               | Duccio Lapo Pazzi
    Pilar Jimenez              | Pilar Jiménez Ochoa
    W.C. de Groot              | Wim Cornelis de Groot
    G. Bortolotti              | BORTOLOTTI GIULIO
    J. Sa                      | João Sá
    Vetri Morro                | Vetri Moro S.r.l.
    Vetri Moro S.p.A.          | Vetri Moro S.r.l.
    Coop. La Rondine           | La Rondine Società Cooperativa Sociale
    Coperativa La Rondine      | La Rondine Società Cooperativa
    Ass. Sport. Dil. Aquilone  | Aquilone ASD
    Moro Soc. a resp. limitata | Moro S.r.l.
    Amici del Cinema           | Associazione Amici del Cinema APS
    Off. Mecc. Lai             | Officine Meccaniche Lai S.r.l.
    Studio Ing. Olivo          | Studio Avv. Olivo
    Panificio La Spiga         | Panificio La Spiga di Moro Anna
  `),
)('%s is close to %s', (typed, holder) => {
  expect(matchPayee(typed, [holder])).toEqual({
    result: 'closeMatch',
    suggestedName: holder,
  });
});

test.each(
  rows(`
    Alberto Ferraro            | Roberto Ferraro
    Marco Ferraro              | Mario Ferraro
    Emma Ferraro               | Gemma Ferraro
    Maria Ferraro              | Carlo Maria Ferraro
    Rui Srl                    | Rui Sá
    Ida Ferraro                | Ada Ferraro
    Gianmarco Neri             | Giancarlo Neri
    Maria Teresa Pace          | Maria Luisa Pace
    T. Bortolotti              | Gaspare Bortolotti
    Gaspare B.                 | Gaspare Bortolotti
    Anna Luca Paolo Ferraro    | Luca Ferraro
    Sig.ra Dalla Costa         | Nives Dalla Costa
    Jimenez Ochoa              | Pilar Jiménez Ochoa
    Maria Pia                  | Maria Pia Bonetti
    Rui                        | Rui Sá
    Frau Maria Rita            | Maria Rita Dottore
    Officine Meccaniche Srl    | Officine Meccaniche Lai S.r.l.
    Associazione Amici         | Associazione Amici del Cinema APS
    Impianti Srl               | Impianti A.G. Srl
    Centro Estetico            | Centro Estetico di Anna Moro
    Ferraro                    | Falegnameria Ferraro S.r.l.
    Farmacia Rossi             | Macelleria Rossi
    Eolica 2 Srl               | Eolica 1 Srl
    Иван Петров                | Олег Сидоров
    ...                        | Luca Ferraro
  `),
)('%s learns nothing of %s', (typed, holder) => {
  expect(matchPayee(typed, [holder])).toEqual({ result: 'noMatch' });
});

test.each([
  ['Paola Neri', { result: 'match' }],
  ['Neri Paolo e/o Moro Ada', { result: 'match' }],
  ['Paolo e Paola Neri', { result: 'match' }],
  ['Paolla Neri', { result: 'closeMatch', suggestedName: 'Paola Neri' }],
  ['Ada Neri', { result: 'noMatch' }],
])('on a joint account %s gives %j', (typed, answer) => {
  expect(matchPayee(typed, ['Paolo Neri', 'Paola Neri', 'Ada Moro'])).toEqual(
    answer,
  );
});

test('another given name is never a match, and a surname alone reveals nothing', () => {
  const givenName = fc.constantFrom(...GIVEN_NAMES);
  const surname = fc.constantFrom(
    'Re',
    "D'Amico",
    'De Luca',
    'van der Wal',
    'Bruni Sardelli',
  );
  fc.assert(
    fc.property(givenName, givenName, surname, (typed, held, family) => {
      const holders = [`${held} ${family}`];
      expect(matchPayee(`${typed} ${family}`, holders).result === 'match').toBe(
        typed === held,
      );
      expect(matchPayee(family, holders)).toEqual({ result: 'noMatch' });
    }),
    { numRuns: 500 },
  );
});

test('any text at all gets an answer, with a name only beside a close match', () => {
  const text = fc.string({ unit: 'binary', maxLength: 140 });
  fc.assert(
    fc.property(text, fc.array(text, { maxLength: 3 }), (typed, holders) => {
      const { result, suggestedName } = matchPayee(typed, holders);
      expect(suggestedName !== undefined).toBe(result === 'closeMatch');
    }),
  );
});
