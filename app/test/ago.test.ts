import { act, renderHook } from '@testing-library/react-native';
import { useAgo } from '@/format/ago';

afterEach(() => jest.useRealTimers());

test('a relative time moves on while it is shown', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-02-15T12:00:00Z') });
  const { result, unmount } = await renderHook(() => useAgo('2027-02-15T11:59:30Z'));
  expect(result.current).toBe('just now');
  await act(() => jest.advanceTimersByTime(5 * 60_000));
  expect(result.current).toBe('5 minutes ago');
  await unmount();
});
