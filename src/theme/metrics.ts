export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { badge: 6, input: 10, tile: 12, card: 14, sheet: 18, round: 999 } as const;

export const sizes = {
  borderWidth: 1,
  touchTarget: 44,
  roundButton: 38,
  iconTile: 38,
  input: 48,
  button: 50,
  row: 56,
  rowLabel: 96,
  header: 54,
  tabBar: 52,
  dot: 7,
  smallIcon: 14,
  icon: 18,
  largeIcon: 22,
  chart: 150,
  chartReadout: 104,
  donut: 116,
  mark: 72,
} as const;

export const durations = { transitionMs: 220, toastMs: 2200 } as const;
