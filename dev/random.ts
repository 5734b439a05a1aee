import { alea } from 'seedrandom';

/** A reproducible source of numbers in [0, 1). */
export function createRandom(seed: number): () => number {
    return alea(String(seed));
}
