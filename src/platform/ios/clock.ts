import type { Clock } from '../Clock';

export const clock: Clock = { getNow: () => new Date() };
