export interface Palette {
  isDark: boolean;
  page: string;
  card: string;
  raised: string;
  outline: string;
  text: string;
  muted: string;
  /** Fills, and icons. */
  accent: string;
  onAccent: string;
  /** Accent for text, which needs more contrast on raised fills. */
  accentText: string;
  danger: string;
  dangerFill: string;
  onDangerFill: string;
  /** The clock button's fill while the clock runs. */
  pauseFill: string;
  onPauseFill: string;
  scrim: string;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  page: '#F9FAFB',
  card: '#FFFFFF',
  raised: '#EEF0F3',
  outline: '#E2E5EA',
  text: '#111827',
  muted: '#586070',
  accent: '#047857',
  onAccent: '#FFFFFF',
  accentText: '#047857',
  danger: '#B91C1C',
  dangerFill: '#B91C1C',
  onDangerFill: '#FFFFFF',
  pauseFill: '#F59E0B',
  onPauseFill: '#111827',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  page: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  outline: '#334155',
  text: '#F8FAFC',
  muted: '#A7B4C6',
  accent: '#10B981',
  onAccent: '#0F172A',
  accentText: '#34D399',
  danger: '#FB9191',
  dangerFill: '#B91C1C',
  onDangerFill: '#FFFFFF',
  pauseFill: '#F59E0B',
  onPauseFill: '#111827',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** The board looks the same in light and dark mode. */
export const BOARD_COLOURS = {
  panel: '#020617',
  control: '#334155',
  text: '#FFFFFF',
  muted: '#CBD5E1',
  /** The digits of a clock that is not running. */
  stopped: '#94A3B8',
  highlight: '#FDE047',
  onHighlight: '#111827',
  connected: '#10B981',
  reconnecting: '#F59E0B',
  lost: '#EF4444',
} as const;
