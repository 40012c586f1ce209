const INK = '#11151C';
const WHITE = '#FFFFFF';

/** Colours that are the same in both themes. */
const fixedColors = {
  ink: INK,
  white: WHITE,
  accent: '#FF9F1C',
  onAccent: INK,
  teamA: '#FF9F1C',
  onTeamA: INK,
  teamB: '#1F4FD8',
  onTeamB: WHITE,
  scrim: '#11151C99',
};

export const lightColors = {
  ...fixedColors,
  background: WHITE,
  surface: '#F4F5F7',
  /** A control that lies on a surface. */
  raised: WHITE,
  border: '#E3E6EB',
  text: INK,
  textMuted: '#5B6472',
  accentText: '#9A5200',
  accentSurface: '#FFF3DF',
  teamBText: '#1F4FD8',
  success: '#12753C',
  successSurface: '#E1F0E6',
  danger: '#C62F2F',
  dangerSurface: '#FCEDED',
  /** A card that is dark in both themes; its content takes `darkColors`. */
  hero: INK,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixedColors,
  background: '#0D1117',
  surface: '#1A202A',
  raised: '#2A323F',
  border: '#2A323F',
  text: '#F4F6FA',
  textMuted: '#9AA4B4',
  accentText: '#FFB454',
  accentSurface: '#33250F',
  teamBText: '#7DA2FF',
  success: '#4ACB80',
  successSurface: '#14301F',
  danger: '#FF7A7A',
  dangerSurface: '#381B1E',
  hero: '#1A202A',
};
