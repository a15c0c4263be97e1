export const fontFamily = {
  regular: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
} as const;

/** Upper bounds on the system font scale, by the kind of container that holds the text. */
export const fontScaleLimit = { fixed: 1.2, control: 1.4, prose: 2 } as const;
export type FontScaleLimit = keyof typeof fontScaleLimit;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  scaleLimit: FontScaleLimit;
}

const { regular, bold } = fontFamily;

export const textVariants = {
  hero: { fontFamily: bold, fontSize: 64, lineHeight: 76, scaleLimit: 'fixed' },
  display: { fontFamily: bold, fontSize: 48, lineHeight: 58, scaleLimit: 'fixed' },
  numeral: { fontFamily: bold, fontSize: 34, lineHeight: 42, scaleLimit: 'fixed' },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 36, scaleLimit: 'control' },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 28, scaleLimit: 'control' },
  label: { fontFamily: bold, fontSize: 17, lineHeight: 24, scaleLimit: 'control' },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 25, scaleLimit: 'prose' },
  captionStrong: { fontFamily: bold, fontSize: 15, lineHeight: 21, scaleLimit: 'control' },
  caption: { fontFamily: regular, fontSize: 15, lineHeight: 21, scaleLimit: 'prose' },
  axis: { fontFamily: bold, fontSize: 13, lineHeight: 18, scaleLimit: 'fixed' },
} as const satisfies Record<string, TextVariantStyle>;
export type TextVariant = keyof typeof textVariants;
