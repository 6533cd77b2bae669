import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the first screenful. It is drawn, and redrawn, just after the rest. */
export function Later({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
