import { AccessibilityInfo } from 'react-native';
import { createStore } from '@/api/store';

export interface Toast {
  message: string;
  kind: 'success' | 'failure';
}

export interface Question {
  title: string;
  message?: string;
  /** The button that goes ahead, named for what it does. */
  action: string;
  /** The button that does not. */
  cancel?: string;
}

const SHOWN_FOR_MS = { success: 2500, failure: 7000 };

export const toastStore = createStore<Toast | null>(null);
export const questionStore = createStore<(Question & { answer: (yes: boolean) => void }) | null>(
  null,
);

let dismissal: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(dismissal);
  toastStore.set(null);
}

export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  toastStore.set({ message, kind });
  AccessibilityInfo.announceForAccessibility(message);
  clearTimeout(dismissal);
  dismissal = setTimeout(hideToast, SHOWN_FOR_MS[kind]);
}

/** The system's alert does nothing on the web, so the app asks in a dialog of its own. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) =>
    questionStore.set({
      ...question,
      answer(yes) {
        questionStore.set(null);
        resolve(yes);
      },
    }),
  );
}

export const confirmDiscard = () =>
  confirm({ title: 'Discard what you entered?', action: 'Discard', cancel: 'Keep editing' });
