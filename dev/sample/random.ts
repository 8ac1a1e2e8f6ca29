/** Returns a pseudorandom number in (0, 1). */
export type Random = () => number;

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Spreads small seeds over the state space, so that neighbouring seeds differ from the start. */
const SEED_SPREAD = 1_000_003;

/** Creates a Park-Miller generator from a non-negative integer `seed`. */
export function createRandom(seed: number): Random {
  let state = (((seed % MODULUS) * SEED_SPREAD + MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Draws from the standard normal distribution (Box-Muller). */
export function drawNormal(random: Random): number {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}

export function drawUuid(random: Random): string {
  const drawHex = (length: number) =>
    Array.from({ length }, () => Math.floor(random() * 16).toString(16)).join('');
  return `${drawHex(8)}-${drawHex(4)}-4${drawHex(3)}-8${drawHex(3)}-${drawHex(12)}`;
}
