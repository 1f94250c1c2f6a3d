export const colors = {
  desk: '#ecf0f1',
  paper: '#ffffff',
  tray: '#f6f8f8',
  well: '#e2e8ea',
  accent: '#247ba0',
  accentText: '#1b5f7c',
  accentWash: '#d9e8ef',
  text: '#222222',
  caption: '#555555',
  dimmedText: '#62696d',
  onDark: '#ffffff',
  rule: '#dddddd',
  edge: '#868e92',
  danger: '#b3261e',
  caution: '#ffe2a8',
  scrim: 'rgba(34, 34, 34, 0.4)',
};

// Each weight is a family of its own: Android looks fonts up by file name.
const fonts = {
  words: 'IBMPlexSans-Regular',
  strong: 'IBMPlexSans-SemiBold',
  numbers: 'IBMPlexMono-Medium',
};

const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const type = {
  title: face(fonts.strong, 26, 32),
  heading: face(fonts.strong, 17, 22),
  strong: face(fonts.strong, 15, 20),
  body: face(fonts.words, 15, 20),
  caption: face(fonts.words, 13, 18, colors.caption),
  error: face(fonts.words, 13, 18, colors.danger),
  number: face(fonts.numbers, 15, 20),
  smallNumber: face(fonts.numbers, 13, 18, colors.caption),
};

export const TARGET = 44;
export const INSET = 10;
export const RADIUS = 3;
export const FADE_MS = 150;

export const floating = {
  backgroundColor: colors.tray,
  borderRadius: RADIUS,
  boxShadow: '0 2px 4px rgba(0, 0, 0, 0.25)',
};

export const cover = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
};

export const row = {flexDirection: 'row', alignItems: 'center'};
