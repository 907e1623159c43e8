import { ACCENTS } from '../../domain/customers/customer';
import { coloursFor, STATUS_COLOURS } from './colours';

const luminance = hex =>
  [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear =
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);

const contrast = (one, other) => {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
};

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'accent', 'positive', 'warning', 'error'].flatMap(
    ink => [
      [ink, 'page'],
      [ink, 'card'],
    ],
  ),
  ...Object.values(STATUS_COLOURS).map(({ ink, ground }) => [ink, ground]),
  ['text', 'tint'],
  ['muted', 'tint'],
  ['onAccent', 'accent'],
  ['onAccent', 'error'],
  ['onTile', 'tile'],
  ['onBand', 'bandStart'],
  ['onBand', 'bandEnd'],
];

describe.each(['light', 'dark'])('in %s mode', mode => {
  test.each(ACCENTS)('the %s accent keeps AA contrast', accent => {
    const colours = coloursFor(mode, accent);
    const tooFaint = TEXT_ON_GROUND.filter(
      ([ink, ground]) => !(contrast(colours[ink], colours[ground]) >= 4.5),
    );
    expect(tooFaint).toEqual([]);
    expect(contrast(colours.border, colours.card)).toBeGreaterThanOrEqual(3);
  });
});
