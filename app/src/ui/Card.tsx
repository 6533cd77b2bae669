import { useState, type ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useColors, type Accent } from '@/theme/colors';
import { tapFeedback } from './haptics';
import { Moving } from './Moving';

const SLAB_OFFSET = 5;
const PRESS_TIME = '60ms';

interface CardProps {
  children: ReactNode;
  /** The slab's colour. `well` is for what should not stand out. */
  accent?: Accent | 'well';
  /** Classes for the face, in place of its background, padding and gap. */
  face?: string;
  /** Classes that place the card in its parent. */
  className?: string;
  testID?: string;
}

const FACE = 'gap-2 bg-card p-4';
const OUTLINE = 'grow overflow-hidden rounded-card border border-edge';
const offset = { paddingRight: SLAB_OFFSET, paddingBottom: SLAB_OFFSET };

function Slab({ accent }: Pick<CardProps, 'accent'>) {
  const backgroundColor = useColors()[accent ?? 'slab'];
  return (
    <View
      className="absolute bottom-0 right-0 rounded-card border border-edge"
      style={{ left: SLAB_OFFSET, top: SLAB_OFFSET, backgroundColor }}
    />
  );
}

/** An outlined face on an offset slab. */
export function Card({ children, accent, face = FACE, className, testID }: CardProps) {
  return (
    <View className={className} style={offset} testID={testID}>
      <Slab accent={accent} />
      <View className={`${OUTLINE} ${face}`}>{children}</View>
    </View>
  );
}

type PressableCardProps = CardProps &
  Pick<PressableProps, 'role' | 'disabled' | 'aria-label' | 'aria-busy'> & { onPress: () => void };

/** A card whose face slides onto its slab when pressed. It must hold no other control. */
export function PressableCard({
  children,
  accent,
  face = FACE,
  onPress,
  ...rest
}: PressableCardProps) {
  const [isDown, setDown] = useState(false);
  const shift = isDown ? SLAB_OFFSET : 0;
  return (
    <Pressable
      role="button"
      style={offset}
      onPressIn={() => setDown(true)}
      onPressOut={() => setDown(false)}
      onPress={() => {
        tapFeedback();
        onPress();
      }}
      {...rest}
    >
      <Slab accent={accent} />
      <Moving
        style={{
          flexGrow: 1,
          transform: [{ translateX: shift }, { translateY: shift }],
          transitionProperty: 'transform',
          transitionDuration: PRESS_TIME,
        }}
      >
        <View className={`${OUTLINE} ${face}`}>{children}</View>
      </Moving>
    </Pressable>
  );
}
