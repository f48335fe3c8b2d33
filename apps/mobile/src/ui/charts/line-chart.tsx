import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '../theme';

interface Point {
  x: number;
  y: number;
}

interface LineChartProps {
  /** The text alternative. */
  description: string;
  geometry: {
    width: number;
    height: number;
    fontSize: number;
    linePath: string;
    gridPath: string;
    markers: readonly Point[];
    labels: readonly (Point & { text: string; anchor: 'middle' | 'end' })[];
  };
  selectedPoint?: Point;
  onPress?: (location: Point) => void;
}

/** In a browser, SVG text would otherwise inherit the document's serif font. */
const FONT_FAMILY = Platform.select({
  web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

export function LineChart({
  description,
  geometry,
  selectedPoint,
  onPress,
}: LineChartProps): ReactNode {
  const { width, height, fontSize, linePath, gridPath, markers, labels } = geometry;
  const colors = useColors();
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
          {labels.map(({ x, y, text, anchor }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fontFamily={FONT_FAMILY}
              fontSize={fontSize}
              fill={colors.textMuted}
            >
              {text}
            </SvgText>
          ))}
          <Path
            d={linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {markers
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
            <>
              <Path
                d={`M${selectedPoint.x},0V${selectedPoint.y}`}
                stroke={colors.primary}
                strokeDasharray="3 3"
              />
              <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={6} fill={colors.primary} />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
}

// A touch location is relative to the view that was hit, which must be the chart and not a shape.
const styles = StyleSheet.create({ drawing: { pointerEvents: 'none' } });
