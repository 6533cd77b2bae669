import Animated from 'react-native-reanimated';

/** A view whose style may have `transition…` properties. It takes no class names. */
export const Moving = Animated.View;
