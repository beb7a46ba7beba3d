import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from "react-native-svg";

import { type Colour, usePalette } from "../../theme/theme";
import { Text } from "./Text";

/** `x` counts from 0 along `xLabels`, and may lie between two. `label` says the point in words. */
export type ChartPoint = { x: number; y: number; label: string };

/** A dashed line to compare with, such as a target or a forecast. */
export type ChartGuide = {
  name: string;
  colour: Colour;
  dotted?: boolean;
  points: { x: number; y: number }[];
};

type Props = {
  title: string;
  points: ChartPoint[];
  xLabels: string[];
  /** From the bottom of the chart to its top. */
  yTicks: { value: number; label: string }[];
  guides?: ChartGuide[];
  colour?: Colour;
  height?: number;
};

const MARGIN = { top: 10, right: 20, bottom: 24 };
const CHARACTER_WIDTH = 7;
const FONT = { fontFamily: "Nunito_400Regular", fontSize: 12 };

export function LineChart({
  title,
  points,
  xLabels,
  yTicks,
  guides = [],
  colour = "accent-fill",
  height = 180,
}: Props): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [pointer, setPointer] = useState<number>();

  const left = Math.max(...yTicks.map(({ label }) => label.length)) * CHARACTER_WIDTH + 16;
  const span = width - left - MARGIN.right;
  const [low, high] = [yTicks[0]?.value ?? 0, yTicks.at(-1)?.value ?? 1];
  const toX = (x: number): number => left + (span * x) / Math.max(xLabels.length - 1, 1);
  const toY = (y: number): number =>
    MARGIN.top + (height - MARGIN.top - MARGIN.bottom) * (1 - (y - low) / (high - low || 1));
  const trace = (line: ChartGuide["points"]): string =>
    line.map(({ x, y }) => `${toX(x)},${toY(y)}`).join(" ");

  const labelWidth = Math.max(...xLabels.map((label) => label.length)) * CHARACTER_WIDTH + 24;
  const labelStep = Math.ceil((xLabels.length * labelWidth) / Math.max(span, 1));
  const distance = (point: ChartPoint): number => Math.abs(toX(point.x) - (pointer ?? 0));
  const nearest =
    pointer === undefined ? undefined : [...points].sort((a, b) => distance(a) - distance(b))[0];

  return (
    <View
      accessible
      role="img"
      aria-label={`${title}. ${points.map(({ label }) => label).join("; ") || t("common.noData")}`}
      className="gap-1"
    >
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {span > 0 && (
          <Svg width={width} height={height} style={{ position: "absolute" }}>
            {yTicks.map(({ value, label }) => (
              <G key={value}>
                <Line x1={left} x2={left + span} y1={toY(value)} y2={toY(value)} stroke={palette.line} />
                <SvgText x={left - 10} y={toY(value) + 4} textAnchor="end" fill={palette.muted} {...FONT}>
                  {label}
                </SvgText>
              </G>
            ))}
            {xLabels.map(
              (label, x) =>
                x % labelStep === 0 && (
                  <SvgText
                    key={label}
                    x={toX(x)}
                    y={height - 4}
                    textAnchor="middle"
                    fill={palette.muted}
                    {...FONT}
                  >
                    {label}
                  </SvgText>
                ),
            )}
            {guides.map((guide) => (
              <Polyline
                key={guide.name}
                points={trace(guide.points)}
                fill="none"
                stroke={palette[guide.colour]}
                strokeWidth={1.5}
                strokeDasharray={guide.dotted ? "1.5 4" : "5 5"}
              />
            ))}
            <Polyline
              points={trace(points)}
              fill="none"
              stroke={palette[colour]}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
            {points.map((point) => (
              <Circle
                key={point.x}
                cx={toX(point.x)}
                cy={toY(point.y)}
                r={point === nearest ? 5 : 3}
                fill={point === nearest ? palette[colour] : palette.card}
                stroke={palette[colour]}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
        {nearest && (
          <View
            className="absolute top-0 rounded-lg bg-ink px-2 py-1"
            style={
              toX(nearest.x) > width / 2
                ? { right: width - toX(nearest.x) + 8 }
                : { left: toX(nearest.x) + 8 }
            }
          >
            <Text variant="label" className="text-page">
              {nearest.label}
            </Text>
          </View>
        )}
        <View
          className="absolute inset-0"
          onPointerMove={({ nativeEvent }) => setPointer(nativeEvent.offsetX)}
          onPointerLeave={({ nativeEvent }) => nativeEvent.pointerType === "mouse" && setPointer(undefined)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => setPointer(nativeEvent.locationX)}
          onResponderMove={({ nativeEvent }) => setPointer(nativeEvent.locationX)}
        />
      </View>
      {guides.length > 0 && (
        <View className="flex-row flex-wrap justify-end gap-x-4">
          {guides.map((guide) => (
            <View key={guide.name} className="flex-row items-center gap-1.5">
              <View className="h-0.5 w-4" style={{ backgroundColor: palette[guide.colour] }} />
              <Text variant="note">{guide.name}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
