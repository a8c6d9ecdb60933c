import type { Area, Mood } from '@/types/journal';

export const Palette = {
  canvasTop: '#0b1733',
  canvas: '#08102a',
  footer: '#070b1d',
  canvasBottom: '#060a18',
  canvasDusk: '#2a2063',
  sheet: '#111c3a',
  tabBar: '#04060f',
  toast: '#1b2a52',
  answerBubble: '#1a3c7c',
  scrim: '#02040c',

  cardTop: 'rgba(255, 255, 255, 0.065)',
  cardBottom: 'rgba(255, 255, 255, 0.03)',
  control: 'rgba(255, 255, 255, 0.055)',
  controlStrong: 'rgba(255, 255, 255, 0.12)',
  controlSelected: 'rgba(31, 107, 242, 0.28)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  hairlineStrong: 'rgba(255, 255, 255, 0.18)',

  primary: '#f4f7ff',
  secondary: '#b9c5de',
  muted: '#93a3c4',
  link: '#86b8ff',
  onAccent: '#ffffff',
  onBright: '#0a1230',

  accent: '#1f6bf2',
  sun: '#ffc978',
  done: '#6fe3b4',
  /** Only for the final button of a deletion. */
  destructive: '#c9344a',
} as const;

export const MoodColors: Record<Mood, string> = {
  1: '#9a8cf2',
  2: '#6ea4f7',
  3: '#5fd0e0',
  4: '#86e3a8',
  5: '#ffd37a',
};

export const AreaColors: Record<Area, string> = {
  Body: '#6fe3b4',
  Mind: '#b9a2ff',
  Work: '#74b2ff',
  Home: '#ffb27a',
  People: '#f7a3d7',
  Money: '#c3e375',
  Creativity: '#ffdd70',
  Rest: '#72dcee',
};

export const SkyColors = {
  dawn: { gradient: ['#0d1c4d', '#2f4fa8', '#a98ac0', '#ffc08a'], hills: ['#4a4f9c', '#222f6c'] },
  day: { gradient: ['#0b3fa8', '#1563d8', '#1f8fe0', '#7fd6ee'], hills: ['#1d5fb4', '#123a80'] },
  dusk: { gradient: ['#120f3a', '#3a2a7c', '#8a4f9e', '#f5a36e'], hills: ['#43307a', '#211f55'] },
  night: { gradient: ['#050818', '#0b1540', '#182a66', '#2c468f'], hills: ['#182659', '#0f1a42'] },
} as const;
export type SkyPhase = keyof typeof SkyColors;

export const CelestialColors = { sun: '#ffe2a8', glow: '#ffd596', moon: '#ffe9c2' } as const;

export const Space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const Radii = {
  pill: 8,
  iconButton: 13,
  button: 14,
  card: 16,
  sheet: 26,
  round: 999,
} as const;

export const Sizes = { screenMargin: 20, touchTarget: 44, button: 54 } as const;

/** Returns a `#rrggbb` color with an alpha channel. `opacity` is 0..1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}
