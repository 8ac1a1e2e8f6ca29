export const colors = {
  background: '#050505',
  surface: '#14161B',
  surfaceInset: '#191B22',
  surfaceSunken: '#0A0A0A',
  border: '#2A2D33',
  inputBorder: '#3A3E47',
  accent: '#D6A832',
  onAccent: '#050505',
  textPrimary: '#F4F7F8',
  textSecondary: '#8F9EA3',
  gain: '#19C37D',
  loss: '#F05A5A',
  caution: '#F3B34A',
  crypto: '#D6A832',
  stock: '#2A9CFF',
  custom: '#9B7CFF',
} as const;

export type ColorName = keyof typeof colors;

export const opacities = { tint: 0.12, outline: 0.34, disabled: 0.45, pressed: 0.7, backdrop: 0.7 };

/** Returns a translucent version of a colour, by default the tint used behind icons and badges. */
export function tintColor(name: ColorName, opacity = opacities.tint): string {
  return (
    colors[name] +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
