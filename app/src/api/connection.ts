import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { exchange } from './http';
import { sessionStore } from './session';
import { createStore } from './store';

// Online means that our server answers. What the device says of its network is only a reason to ask.

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_WHILE_OFFLINE_MS = 3000;

const doubts = createStore(0);

/** Has the server asked whether it is there, as after a request that got no answer. */
export const checkConnection = () => doubts.set(doubts.get() + 1);

export const useIsOnline = () =>
  useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );

const isAnswering = (server: string) =>
  exchange('GET /health', {}, { server, timeoutMs: PROBE_TIMEOUT_MS }).then(
    () => true,
    () => false,
  );

/** Keeps `useIsOnline` true to the server's state. Returns how to stop. */
export function watchConnection(): () => void {
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let lastAnswered = true;
  let network = '';
  let latest: Promise<boolean> | null = null;

  /** Takes the place of any probe that is under way, whose network may have gone. */
  function probe(): void {
    const { server } = sessionStore.get();
    clearTimeout(nextProbe);
    if (server === '') return;
    const asked = (latest = isAnswering(server));
    void asked.then((answers) => {
      if (asked !== latest) return;
      latest = null;
      lastAnswered = answers;
      onlineManager.setOnline(answers);
      if (!answers) nextProbe = setTimeout(probe, PROBE_WHILE_OFFLINE_MS);
    });
  }
  // Left on, NetInfo would ask a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stops = [
    NetInfo.addEventListener(({ type, isConnected }) => {
      // Android also reports every change in the signal's strength.
      if (network !== `${type} ${isConnected}`) probe();
      network = `${type} ${isConnected}`;
    }),
    sessionStore.subscribe(probe),
    doubts.subscribe(() => latest === null && probe()),
    // In a browser, React Query also sets it from the window's events.
    onlineManager.subscribe((isOnline) => isOnline !== lastAnswered && probe()),
  ];
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(nextProbe);
    latest = null;
  };
}
