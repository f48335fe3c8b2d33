import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '../theme';

interface Point {
  x: number;
  y: number;
}

type Labels = readonly (Point & { text: string; anchor: 'start' | 'middle' | 'end' })[];

interface ChartProps {
  /** The text alternative. */
  description: string;
  geometry: Record<'width' | 'height' | 'fontSize', number> &
    Record<'linePath' | 'barPath' | 'gridPath' | 'annotationPath', string> &
    Record<'labels' | 'annotationLabels', Labels> & { markers: readonly Point[] };
  selectedPoint?: Point;
  onPress?: (location: Point) => void;
}

/** A line or bars over time, with axes and annotations. */
export function Chart({ description, geometry, selectedPoint, onPress }: ChartProps): ReactNode {
  const { width, height, fontSize, linePath, barPath, gridPath, annotationPath } = geometry;
  const colors = useColors();
  const renderLabels = (labels: Labels, color: string): ReactNode =>
    labels.map(({ x, y, text, anchor }, index) => (
      <SvgText key={index} x={x} y={y} textAnchor={anchor} fontSize={fontSize} fill={color}>
        {text}
      </SvgText>
    ));
  return (
    // The responder events carry a location on every platform; a browser's press event has none.
    <View
      accessible
      role="img"
      aria-label={description}
      onStartShouldSetResponder={() => onPress !== undefined}
      onResponderRelease={({ nativeEvent }) =>
        onPress?.({ x: nativeEvent.locationX, y: nativeEvent.locationY })
      }
    >
      <View style={styles.drawing}>
        <Svg width={width} height={height}>
          <Path d={gridPath} stroke={colors.border} />
          {renderLabels(geometry.labels, colors.textMuted)}
          {barPath !== '' && <Path d={barPath} fill={colors.primary} />}
          {annotationPath !== '' && (
            <Path d={annotationPath} stroke={colors.warning} strokeDasharray="3 3" />
          )}
          {renderLabels(geometry.annotationLabels, colors.warning)}
          {linePath !== '' && (
            <Path
              d={linePath}
              fill="none"
              stroke={colors.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )}
          {geometry.markers
            .filter((marker) => marker !== selectedPoint)
            .map(({ x, y }, index) => (
              <Circle
                key={index}
                cx={x}
                cy={y}
                r={3.5}
                fill={colors.surface}
                stroke={colors.primary}
                strokeWidth={2}
              />
            ))}
          {selectedPoint && (
            <Circle
              cx={selectedPoint.x}
              cy={selectedPoint.y}
              r={6}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

// A touch location is relative to the view that was hit, which must be the chart and not a shape.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
