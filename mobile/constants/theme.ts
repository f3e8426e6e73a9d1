export interface Palette {
  scheme: 'light' | 'dark';
  background: string;
  /** Beside the app's column on a wide window. */
  margin: string;
  surface: string;
  line: string;
  text: string;
  quiet: string;
  /** For rings, marks and art. Too light to carry text or sit under it. */
  accent: string;
  green: string;
  red: string;
  gold: string;
  /** These four reach 4.5:1 on the background and on a surface. */
  accentText: string;
  greenText: string;
  redText: string;
  goldText: string;
  /** These three carry `onFill`. */
  accentFill: string;
  greenFill: string;
  redFill: string;
  onFill: string;
  onGold: string;
  /** Tinted grounds that carry `text`. */
  accentWash: string;
  redWash: string;
  goldWash: string;
  /** Behind video, the glass of controls over it, and text on either. */
  video: string;
  glass: string;
  onVideo: string;
  backdrop: string;
}

const BOTH = {
  accent: '#1DA1F2',
  green: '#17BF63',
  red: '#E74C3C',
  gold: '#FFD700',
  accentFill: '#0B72B5',
  greenFill: '#0B7A3E',
  redFill: '#C9301F',
  onFill: '#FFFFFF',
  onGold: '#0F1419',
  video: '#000000',
  glass: 'rgba(15, 20, 25, 0.62)',
  onVideo: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT: Palette = {
  ...BOTH,
  scheme: 'light',
  background: '#FFFFFF',
  margin: '#E1E8ED',
  surface: '#F7F9F9',
  line: '#E1E8ED',
  text: '#0F1419',
  quiet: '#536471',
  accentText: '#0B72B5',
  greenText: '#0B7A3E',
  redText: '#C02B1B',
  goldText: '#806400',
  accentWash: '#EAF6FE',
  redWash: '#FDEDEB',
  goldWash: '#FFF8D6',
};

export const DARK: Palette = {
  ...BOTH,
  scheme: 'dark',
  background: '#15202B',
  margin: '#0A1016',
  surface: '#22303C',
  line: '#38444D',
  text: '#D7DBDC',
  quiet: '#94A4B1',
  accentText: '#4DB5F5',
  greenText: '#2FD079',
  redText: '#FF8577',
  goldText: '#FFD700',
  accentWash: '#163247',
  redWash: '#3D2529',
  goldWash: '#33321F',
};

/** The palette's colours, without its `scheme`. */
export type ColorName = Exclude<keyof Palette, 'scheme'>;

/** The people drawn on the Welcome screen, the same in either mode. */
export const ART = {
  skin: ['#F6C7A0', '#9C6240'],
  shade: ['#E5AB80', '#84502F'],
  hair: ['#5A2A1B', '#1B1512'],
  shirt: ['#FFD700', '#17BF63'],
  wallTop: ['#FF9A76', '#5CC8FF'],
  wallFoot: ['#E74C3C', '#0B72B5'],
  ink: '#2A1610',
} as const;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { control: 8, card: 12, sheet: 20, round: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH = 44;
export const HEADER_HEIGHT = 56;
/** The app's width on a window wider than a phone. */
export const COLUMN_WIDTH = 480;

export const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPE = {
  display: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT.bold, fontSize: 20, lineHeight: 26 },
  heading: { fontFamily: FONT.bold, fontSize: 18, lineHeight: 24 },
  button: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
} as const;

/** How far text follows the system's size. Running text doubles; what is large already, or must share a row, grows less. */
export const GROWTH = {
  text: 2,
  heading: 1.6,
  control: 1.5,
  bar: 1.3,
} as const;
