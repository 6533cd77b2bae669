import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { usePicture } from '@/api/files/device-files';

/** A picture from the server or the device. By default it fills its parent, as decoration. */
export function Picture({ url, ...image }: { url: string } & ImageProps) {
  const source = usePicture(url);
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={url}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
