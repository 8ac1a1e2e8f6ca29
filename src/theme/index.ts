export { colors, opacities, tintColor, type ColorName } from './colors';
export { durations, radii, sizes, spacing } from './metrics';
export {
  estimateTextEms,
  MAX_BOXED_FONT_SCALE,
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from './typography';
