import Svg, { G, Path, Rect } from 'react-native-svg';
import { View } from 'react-native';
import palette from '@/theme/palette.json';

const { light, fixed } = palette;

/** The app's icon, `assets/mark.svg`: a progress bar that has passed its pace mark. */
export function Logo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="256 256 512 512">
        <G stroke={light.ink} strokeWidth={18} strokeLinejoin="round" strokeLinecap="round">
          <Rect x={306} y={306} width={452} height={452} rx={92} fill={fixed.yellow} />
          <Rect x={266} y={266} width={452} height={452} rx={92} fill={light.card} />
          <Rect x={326} y={440} width={332} height={104} rx={22} fill={light.well} />
          <Path d="M600 440H348a22 22 0 0 0-22 22v60a22 22 0 0 0 22 22h252z" fill={fixed.green} />
          <Path d="M516 376v232" strokeWidth={28} />
        </G>
      </Svg>
    </View>
  );
}
