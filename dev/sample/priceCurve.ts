import { drawNormal, type Random } from './random';

/** Returns the price on a day, counted from the first day of the portfolio. */
export type PriceCurve = (day: number) => number;

/** The share of the noise that carries over to the next day. */
const NOISE_PERSISTENCE = 0.97;
/** The noise fades out over the last days, so that every seed ends at the last anchor. */
const FADE_DAY_COUNT = 20;

/** Follows evenly spaced `anchors` geometrically, with mean-reverting daily noise. */
export function createPriceCurve(
  random: Random,
  lastDay: number,
  anchors: readonly number[],
  dailyVolatility: number,
): PriceCurve {
  let noise = 0;
  const prices = Array.from({ length: lastDay + 1 }, (_, day) => {
    const position = (day / lastDay) * (anchors.length - 1);
    const start = anchors[Math.floor(position)] as number;
    const end = anchors[Math.ceil(position)] as number;
    noise = noise * NOISE_PERSISTENCE + drawNormal(random) * dailyVolatility;
    const noiseWeight = Math.min(1, (lastDay - day) / FADE_DAY_COUNT);
    return start * (end / start) ** (position % 1) * Math.exp(noise * noiseWeight);
  });
  return day => {
    const price = prices[day];
    if (price === undefined) throw new RangeError(`day ${day} is outside 0 to ${lastDay}`);
    return price;
  };
}
