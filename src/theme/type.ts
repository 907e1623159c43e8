// Each weight is a family of its own: Android would thicken a bold file again.
export const FONTS = {
  medium: 'Montserrat-Medium',
  semiBold: 'Montserrat-SemiBold',
  bold: 'Montserrat-Bold',
};

/** How far each size follows the system's. Large type has less room, and less need, to grow. */
export const MAX_TEXT_SCALE = {
  balance: 1.25,
  headline: 1.35,
  figure: 1.5,
  title: 1.6,
  heading: 1.9,
  strong: 2,
  body: 2,
  small: 2,
  label: 2,
  caption: 2,
};

export type TextVariant = keyof typeof MAX_TEXT_SCALE;

export function typeFor(textScale: number) {
  const style = (
    variant: TextVariant,
    fontFamily: string,
    size: number,
    leading: number,
  ) => {
    const scale = Math.min(textScale, MAX_TEXT_SCALE[variant]);
    return { fontFamily, fontSize: size * scale, lineHeight: leading * scale };
  };
  return {
    balance: style('balance', FONTS.bold, 34, 42),
    headline: style('headline', FONTS.bold, 24, 30),
    figure: style('figure', FONTS.bold, 21, 27),
    title: style('title', FONTS.bold, 18, 23),
    heading: style('heading', FONTS.bold, 16, 21),
    strong: style('strong', FONTS.semiBold, 15, 20),
    body: style('body', FONTS.medium, 15, 21),
    small: style('small', FONTS.medium, 13.5, 19),
    label: style('label', FONTS.semiBold, 13, 18),
    caption: style('caption', FONTS.medium, 12.5, 17),
  };
}
