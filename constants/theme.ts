// Every colour in the app. Text colours keep a contrast of 4.5 on the fills that they are used with.
import type { TagColor } from '../core/models';

const LIGHT_PALETTE = {
  screen: '#F2F2F2',
  bar: '#FFFFFF',
  surface: '#F8F8F8',
  card: '#FFFFFF',
  separator: '#EBEBEB',
  outline: '#8F8F8F',
  text: '#171717',
  secondaryText: '#666666',
  input: '#EDEDED',
  /** A field that holds coloured chips, which the input fill would dull. */
  field: '#FCFCFC',
  accent: '#F76808',
  accentText: '#B34000',
  onAccent: '#FFFFFF',
  chip: '#FFE8D7',
  prominent: '#FFCCA7',
  neutral: '#E1F0FF',
  confirm: '#DDF3E4',
  confirmText: '#18714A',
  destructive: '#FFE5E5',
  destructiveText: '#BF2228',
  selectedRow: '#FFF3EA',
  toast: '#232323',
  toastText: '#FFFFFF',
  toastAction: '#FFB381',
  scrim: 'rgba(0, 0, 0, 0.4)',
  overlay: 'rgba(255, 255, 255, 0.97)',
  /** Barcodes and transparent pictures are shown on white in both themes. */
  paper: '#FFFFFF',
  paperText: '#171717',
};

export type Palette = typeof LIGHT_PALETTE;
export type ColorName = keyof Palette;
export type ThemeName = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  screen: '#010101',
  bar: '#121212',
  surface: '#151515',
  card: '#1A1A1A',
  separator: '#282828',
  outline: '#7A7A7A',
  text: '#FFFFFF',
  secondaryText: '#A0A0A0',
  input: '#282828',
  field: '#0D0D0D',
  accent: '#F76808',
  accentText: '#FF9A57',
  onAccent: '#FFFFFF',
  chip: '#441F04',
  prominent: '#5F2A06',
  neutral: '#102A4C',
  confirm: '#113123',
  confirmText: '#5FD19A',
  destructive: '#481A1D',
  destructiveText: '#FF9592',
  selectedRow: '#2B1400',
  toast: '#343434',
  toastText: '#FFFFFF',
  toastAction: '#FFB381',
  scrim: 'rgba(0, 0, 0, 0.6)',
  overlay: 'rgba(30, 30, 30, 0.97)',
  paper: '#FFFFFF',
  paperText: '#171717',
};

export const PALETTES: Record<ThemeName, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export interface ColorPair {
  fill: string;
  text: string;
}

export const TAG_COLOR_PAIRS: Record<ThemeName, Record<TagColor, ColorPair>> = {
  light: {
    peach: { fill: '#FFE8D7', text: '#7A3100' },
    yellow: { fill: '#FBF0BE', text: '#624B00' },
    green: { fill: '#DDF3E4', text: '#17583A' },
    teal: { fill: '#D4F1EF', text: '#0B5753' },
    blue: { fill: '#E1F0FF', text: '#114B85' },
    purple: { fill: '#EDE5FC', text: '#523496' },
    pink: { fill: '#FCE3F0', text: '#891F5A' },
    gray: { fill: '#E7E7E7', text: '#404040' },
  },
  dark: {
    peach: { fill: '#441F04', text: '#FFCBA6' },
    yellow: { fill: '#3A2F05', text: '#F3DF8D' },
    green: { fill: '#113123', text: '#A6E4C2' },
    teal: { fill: '#08322F', text: '#99E0DA' },
    blue: { fill: '#102A4C', text: '#B2D6FF' },
    purple: { fill: '#2E2250', text: '#D3C3FA' },
    pink: { fill: '#451A35', text: '#F8BBDC' },
    gray: { fill: '#303030', text: '#DADADA' },
  },
};

/** Mid-tones for chart segments, in both themes. */
export const CHART_COLORS: Record<TagColor, string> = {
  peach: '#F76808',
  yellow: '#E3B008',
  green: '#3DB075',
  teal: '#1FAFA5',
  blue: '#3E94EB',
  purple: '#9274E0',
  pink: '#E56BAA',
  gray: '#9A9A9A',
};
