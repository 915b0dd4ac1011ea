export interface ThemeColors {
  background: string;
  surface: string;
  raised: string;
  border: string;
  /** The outline of inputs and the track of a switch that is off: 3:1 against the surface. */
  outline: string;
  text: string;
  secondary: string;
  accent: string;
  accentSoft: string;
  onAccent: string;
  /** Accent-coloured text on `accentSoft`. */
  onAccentSoft: string;
  warning: string;
  warningSoft: string;
  danger: string;
  dangerSoft: string;
  scrim: string;
}

export const lightColors: ThemeColors = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  raised: '#F3F4F6',
  border: '#E5E7EB',
  outline: '#8A93A1',
  text: '#111827',
  secondary: '#5B6472',
  accent: '#047857',
  accentSoft: '#E4F1ED',
  onAccent: '#FFFFFF',
  onAccentSoft: '#047857',
  warning: '#B45309',
  warningSoft: '#FDF4E5',
  danger: '#DC2626',
  dangerSoft: '#FEF2F2',
  scrim: '#0F172A99',
};

export const darkColors: ThemeColors = {
  background: '#0F172A',
  surface: '#1E293B',
  raised: '#334155',
  border: '#334155',
  outline: '#71829B',
  text: '#F8FAFC',
  secondary: '#A3B1C6',
  accent: '#10B981',
  accentSoft: '#1B3A43',
  onAccent: '#0F172A',
  onAccentSoft: '#34D399',
  warning: '#F59E0B',
  warningSoft: '#322C27',
  danger: '#F87171',
  dangerSoft: '#342535',
  scrim: '#020617B3',
};

/** The colours of the pitch and of anything drawn on it. They are the same in both themes. */
export const pitchColors = {
  grass: '#064E3B',
  stripe: '#065F46',
  line: '#FFFFFF66',
  panel: '#FFFFFF1F',
  text: '#FFFFFF',
  secondary: '#A7F3D0',
  route: '#34D399',
  highlight: '#FDE047',
  sprint: '#FB923C',
  heatBands: ['#10B981', '#34D399', '#A3E635', '#FDE047', '#FB923C', '#EF4444'],
} as const;

export const avatarColors = ['#047857', '#0E7490', '#B45309', '#BE185D', '#6D28D9', '#1D4ED8'];

export const medalColors = ['#E0A800', '#8593A8', '#B45309'];

export const white = '#FFFFFF';
