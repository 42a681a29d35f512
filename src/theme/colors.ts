const sharedColors = {
  brand: '#FF7A33',
  onBrand: '#111111',
  // A bib is white paper in both themes.
  bibPaper: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  transparent: 'transparent',
};

export const lightColors = {
  ...sharedColors,
  background: '#FAFAFA',
  surfaceRaised: '#FFFFFF',
  surfaceInset: '#F1F1F1',
  borderSubtle: '#E5E5E5',
  borderControl: '#8A8A8A',
  textPrimary: '#111111',
  textMuted: '#636363',
  brandText: '#B34100',
  brandTint: '#FFEDE2',
  brandStroke: '#E85D10',
  success: '#046C4E',
  successTint: '#DDF5EA',
  warning: '#8A5200',
  warningTint: '#FFF1D6',
  danger: '#B91C1C',
  dangerTint: '#FDE8E8',
  mapLand: '#EDEBE7',
  mapRoad: '#FFFFFF',
  mapWater: '#C3DCEB',
  mapPark: '#D2E6CB',
  mapLabel: '#4A5560',
};

export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  background: '#050505',
  surfaceRaised: '#121212',
  surfaceInset: '#1E1E1E',
  borderSubtle: '#2A2A2A',
  borderControl: '#6B6B6B',
  textPrimary: '#F5F5F5',
  textMuted: '#A0A0A0',
  brandText: '#FF7A33',
  brandTint: '#2B170C',
  brandStroke: '#FF7A33',
  success: '#34D399',
  successTint: '#0C261D',
  warning: '#FFB84D',
  warningTint: '#2C210D',
  danger: '#F87171',
  dangerTint: '#2E1414',
  mapLand: '#131416',
  mapRoad: '#25282C',
  mapWater: '#0F2433',
  mapPark: '#14261B',
  mapLabel: '#9AA5B0',
};

/** Indexed by position - 1. */
export const medalColors = ['#FFD700', '#C3C8D0', '#D4956B'];

export type Tone = 'brand' | 'success' | 'warning' | 'danger' | 'neutral';

export const toneTokens: Record<Tone, { foreground: ColorToken; background: ColorToken }> = {
  brand: { foreground: 'brandText', background: 'brandTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  neutral: { foreground: 'textMuted', background: 'surfaceInset' },
};
