import { afterEach, expect, test, vi } from 'vitest';
import { CatchUp } from '../src/catch-up.ts';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test('many messages lead to one round of reads, by the earliest time that any allows', () => {
  vi.useFakeTimers();
  vi.spyOn(Math, 'random').mockReturnValue(0.5);
  const read = vi.fn();
  const catchUp = new CatchUp(read);
  for (const ms of [20_000, 20_000, 800, 20_000]) catchUp.within(ms);
  vi.advanceTimersByTime(400);
  expect(read).toHaveBeenCalledTimes(1);
  vi.advanceTimersByTime(60_000);
  expect(read).toHaveBeenCalledTimes(1);

  catchUp.within(800);
  catchUp.cancel();
  vi.advanceTimersByTime(60_000);
  expect(read).toHaveBeenCalledTimes(1);
});
