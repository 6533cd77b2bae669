import medium from '@expo-google-fonts/space-grotesk/500Medium/SpaceGrotesk_500Medium.ttf';
import bold from '@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf';
import Feather from '@expo/vector-icons/Feather';

export const fontFamily = { regular: 'SpaceGrotesk-Medium', strong: 'SpaceGrotesk-Bold' };

export const fontAssets = {
  [fontFamily.regular]: medium,
  [fontFamily.strong]: bold,
  ...(Feather.font as Record<string, number>),
};
