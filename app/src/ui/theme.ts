import type { Grade } from '@flashcard/core/model/schedule';
import { createContext, useContext } from 'react';

const lightColors = {
  page: '#FAF8F4',
  panel: '#FFFFFF',
  border: '#E3DFD6',
  inputBorder: '#8B909A',
  pressed: '#EFECE5',
  backdrop: 'rgba(20, 22, 27, 0.5)',
  text: '#1C1F26',
  muted: '#545B68',
  accent: '#2447B8',
  onAccent: '#FFFFFF',
  danger: '#B3261E',
  warning: '#855000',
  success: '#1B6B3A',
  purple: '#6B3FA0',
  teal: '#0B6670',
};

export type ColorName = keyof typeof lightColors;
export type Tone = 'muted' | 'accent' | 'danger' | 'warning' | 'success' | 'purple' | 'teal';

const darkColors: Record<ColorName, string> = {
  page: '#14161B',
  panel: '#20232B',
  border: '#343945',
  inputBorder: '#737A89',
  pressed: '#2C303B',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  text: '#F1F0EC',
  muted: '#AEB4C0',
  accent: '#9DB4FF',
  onAccent: '#14161B',
  danger: '#FF9F96',
  warning: '#F2BE62',
  success: '#7FD6A0',
  purple: '#CDB1F5',
  teal: '#7AD3DC',
};

/** Backgrounds on which text of the same tone has a contrast of at least 4.5. */
const lightTints: Record<Tone, string> = {
  muted: '#EFECE5',
  accent: '#E8EDFB',
  danger: '#FBE9E7',
  warning: '#FBF0DC',
  success: '#E3F2E8',
  purple: '#F0E9F9',
  teal: '#E0F1F2',
};

const darkTints: Record<Tone, string> = {
  muted: '#2C303B',
  accent: '#252F4F',
  danger: '#43282A',
  warning: '#3D3220',
  success: '#1F3A2C',
  purple: '#352B4A',
  teal: '#1C383E',
};

export const gradeTones = { 1: 'danger', 2: 'warning', 3: 'success', 4: 'accent' } as const satisfies Record<
  Grade,
  Tone
>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Spacing = keyof typeof spacing;

export const sizes = {
  radius: 12,
  touchTarget: 48,
  primaryButton: 56,
  gradeButton: 64,
  contentWidth: 640,
} as const;

export const typography = {
  caption: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 17, lineHeight: 24 },
  large: { fontSize: 22, lineHeight: 30 },
  title: { fontSize: 28, lineHeight: 36 },
  display: { fontSize: 40, lineHeight: 52 },
} as const;
export type TextVariant = keyof typeof typography;

export interface Theme {
  isDark: boolean;
  isRightToLeft: boolean;
  /** The app's own text size setting, applied on top of the system's. */
  textScale: number;
  colors: Record<ColorName, string>;
  tints: Record<Tone, string>;
}

export function createTheme(options: Pick<Theme, 'isDark' | 'isRightToLeft' | 'textScale'>): Theme {
  return options.isDark
    ? { ...options, colors: darkColors, tints: darkTints }
    : { ...options, colors: lightColors, tints: lightTints };
}

export const ThemeContext = createContext(createTheme({ isDark: false, isRightToLeft: false, textScale: 1 }));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
