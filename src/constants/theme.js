export const colours = {
  forest: '#012b13',
  forestLight: '#034d26',
  lime: '#c8d94d',
  page: '#f8faf5',
  white: '#ffffff',
  text: '#012b13',
  muted: '#5a6b4d',
  line: '#e6ebdc',
  outline: '#d5dfa8',
  green: '#2e7d32',
  greenWash: '#e8f5e9',
  amber: '#7a4f00',
  amberWash: '#fff4d6',
  alert: '#d32f2f',
  // A shade darker than `alert`, so that text keeps a contrast of 4.5 on its wash.
  red: '#c62828',
  redWash: '#ffebee',
  rain: '#1565c0',
  grey: '#8d968a',
  greyWash: '#eef1ea',
  scrim: 'rgba(1, 43, 19, 0.55)',
};

/** Text and background pairs for anything that states how things stand. */
export const tones = {
  good: { colour: colours.green, wash: colours.greenWash },
  caution: { colour: colours.amber, wash: colours.amberWash },
  fault: { colour: colours.red, wash: colours.redWash },
  neutral: { colour: colours.muted, wash: colours.greyWash },
};

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const type = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radii = { cell: 8, card: 12, sheet: 24, pill: 999 };
export const shadows = {
  card: '0 1px 4px rgba(1, 43, 19, 0.12)',
  raised: '0 3px 10px rgba(1, 43, 19, 0.3)',
};

export const TOUCH = 44;
/** Forms and sheets stop growing here, so that a tablet keeps lines readable. */
export const CONTENT_WIDTH = 640;
export const centredColumn = { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' };
