import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { ThemeRoot } from '@/theme/ThemeRoot';

interface Props {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal over a scrim. Back, Escape and a tap on the scrim all dismiss it. */
export function Layer({ label, onDismiss, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <ThemeRoot>
        <View
          aria-hidden
          className="absolute inset-0 bg-scrim"
          onStartShouldSetResponder={() => true}
          onResponderRelease={onDismiss}
        />
        {children}
      </ThemeRoot>
    </Modal>
  );
}
