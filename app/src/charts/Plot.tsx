import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, Text } from 'react-native-svg';
import { useColors } from '@/theme/colors';
import { fontFamily } from '@/theme/fonts';
import { CursorSurface } from './CursorSurface';
import {
  clamp,
  nearestTo,
  placeLabels,
  scaleOf,
  type AxisLabel,
  type Datum,
  type Scales,
} from './geometry';

const INSET = { left: 34, right: 8, top: 8, bottom: 24 };
const GRID = { tall: [0, 25, 50, 75, 100], short: [0, 50, 100] };
const TALL_FROM = 140;

/** Which of a chart's stops is chosen. The card around the chart shows its values. */
export interface Cursor {
  index: number;
  spoken: string;
  onChange: (index: number) => void;
}

export interface PlotProps {
  /** The chart in a sentence, for a screen reader. */
  label: string;
  height?: number;
  /** The most important first, since those that do not fit are left out. */
  xLabels: readonly AxisLabel[];
  /** Without one, the chart is a picture. */
  cursor?: Cursor;
}

interface Props extends PlotProps {
  xMax: number;
  stops: readonly Datum[];
  children: (scales: Scales) => ReactNode;
}

/** The frame of every chart with axes: as wide as its parent, and from 0 to 100 upwards. */
export function Plot({ label, height = 168, xLabels, cursor, xMax, stops, children }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const x = scaleOf(xMax, INSET.left, width - INSET.right);
  const y = scaleOf(100, height - INSET.bottom, INSET.top);
  const type = { fill: colors.quiet, fontSize: 11, fontFamily: fontFamily.regular };
  const chosen = cursor && stops[cursor.index];

  const drawing = width > 0 && (
    <Svg aria-hidden width={width} height={height}>
      {GRID[height >= TALL_FROM ? 'tall' : 'short'].map((level) => (
        <Fragment key={level}>
          <Line
            x1={INSET.left - 4}
            x2={width}
            y1={y(level)}
            y2={y(level)}
            stroke={colors.quiet}
            strokeOpacity={level === 0 ? 0.6 : 0.25}
            strokeDasharray={level === 0 ? undefined : [3, 4]}
          />
          <Text {...type} x={INSET.left - 10} y={y(level) + 4} textAnchor="end">
            {level}
          </Text>
        </Fragment>
      ))}
      {placeLabels(xLabels, x, width).map(({ text, centre }) => (
        <Text key={centre} {...type} x={centre} y={height - 5} textAnchor="middle">
          {text}
        </Text>
      ))}
      {chosen?.y === null && (
        <Line x1={x(chosen.x)} x2={x(chosen.x)} y1={y(100)} y2={y(0)} stroke={colors.edge} />
      )}
      {children({ x, y })}
    </Svg>
  );
  return (
    <View
      testID="plot"
      style={{ height }}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen measures 0 on the web, and should not lose its charts for that.
        if (layout.width > 0) setWidth(layout.width);
      }}
    >
      {cursor ? (
        <CursorSurface
          label={label}
          spoken={cursor.spoken}
          index={cursor.index}
          count={stops.length}
          onStep={(index) => cursor.onChange(clamp(index, 0, stops.length - 1))}
          onPoint={(pointer) => cursor.onChange(nearestTo(pointer, stops, { x, y }))}
        >
          {drawing}
        </CursorSurface>
      ) : (
        <View accessible role="img" aria-label={label}>
          {drawing}
        </View>
      )}
    </View>
  );
}
