import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColumn, useIsWide } from '@/theme/layout';
import { IconButton } from './Button';
import { Layer } from './Layer';
import { OverlayHost } from './OverlayHost';
import { confirmDiscard } from './overlays';
import { Text } from './Text';

const rise = {
  animationName: {
    from: { transform: [{ translateY: 48 }] },
    to: { transform: [{ translateY: 0 }] },
  },
  animationDuration: 160,
  animationTimingFunction: 'ease-out' as const,
};

const PULL_TO_CLOSE = 80;

/** Lets the sheet be pulled down by whatever is given `grip`. */
function usePull(onPulledAway: () => void) {
  const startY = useRef(0);
  const [pulled, setPulled] = useState(0);
  const grip: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }) => void (startY.current = nativeEvent.pageY),
    onResponderMove: ({ nativeEvent }) =>
      setPulled(Math.max(0, nativeEvent.pageY - startY.current)),
    onResponderTerminate: () => setPulled(0),
    onResponderRelease({ nativeEvent }) {
      setPulled(0);
      if (nativeEvent.pageY - startY.current > PULL_TO_CLOSE) onPulledAway();
    },
  };
  return { pulled, grip };
}

interface Props {
  title: string;
  onClose: () => void;
  /** Asks before closing, so that typed text is not lost to a stray tap. */
  dirty?: boolean;
  /** Stays in sight above the content, as a search field should. */
  header?: ReactNode;
  children: ReactNode;
  /** Stays in sight below the content, above the keyboard too. */
  footer?: ReactNode;
}

/** A bottom sheet, or a centred dialog on a wide screen. It is open while it is mounted. */
export function Sheet({ title, onClose, dirty, header, children, footer }: Props) {
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const { paddingHorizontal, ...column } = useColumn('form');
  const motion = useReducedMotion() ? null : rise;
  const dismiss = async () => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  const { pulled, grip } = usePull(() => void dismiss());
  return (
    <Layer label={title} onDismiss={() => void dismiss()}>
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: isWide ? 'center' : 'flex-end' }}
      >
        <Animated.View
          style={[
            column,
            { flexShrink: 1, marginTop: top + 24, marginBottom: isWide ? 24 : 0 },
            motion,
          ]}
        >
          <View
            className={`shrink gap-3 border border-edge bg-card ${isWide ? 'rounded-sheet' : 'rounded-t-sheet border-b-0'}`}
            style={{ paddingBottom: bottom + 16, top: pulled }}
          >
            <View
              className="select-none pt-2 web:touch-none"
              style={{ paddingHorizontal }}
              {...(!isWide && grip)}
            >
              {!isWide && <View className="h-1 w-10 self-center rounded-full bg-edge" />}
              <View className="-mr-3 flex-row items-start gap-2">
                <Text variant="figure" level={2} numberOfLines={3} className="flex-1 py-2">
                  {title}
                </Text>
                <IconButton icon="x" label="Close" onPress={dismiss} />
              </View>
            </View>
            {header ? (
              <View className="-mt-2" style={{ paddingHorizontal }}>
                {header}
              </View>
            ) : null}
            <ScrollView keyboardShouldPersistTaps="handled">
              <View className="gap-4 py-1" style={{ paddingHorizontal }}>
                {children}
              </View>
            </ScrollView>
            {footer ? <View style={{ paddingHorizontal }}>{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayHost overSheet />
    </Layer>
  );
}
