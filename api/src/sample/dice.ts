import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** The item at any index, going round the list again past its end. */
export const nth = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length] as Item;

/** Chance that comes out the same for the same seed. */
export function diceOf(seed: number) {
  const generator = xoroshiro128plus(seed);
  generator.jump();
  const between = (low: number, high: number) => low + uniformFloat64(generator) * (high - low);
  const whole = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    /** Both ends included. */
    whole,
    chance: (probability: number) => between(0, 1) < probability,
    pick: <Item>(items: readonly Item[]) => nth(items, whole(0, items.length - 1)),
  };
}
export type Dice = ReturnType<typeof diceOf>;
