import {extent, nice, ticks} from 'd3-array';
import {Fragment} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Path, Text as SvgText} from 'react-native-svg';

import {useLayoutSize} from './useLayoutSize';
import {useTheme} from '../src/theme';

const TICK_COUNT = 3;
const MARGIN_DP = 10;
const CHARACTER_WIDTH_EM = 0.62;
const MIN_MARKER_LABEL_WIDTH_EM = 4.5;

const getValueRange = values => {
  const [min, max] = extent([0, ...values]);
  return nice(min, max === min ? min + 1 : max, TICK_COUNT);
};

/**
 * A line through `points`, each {x, y, label}, ordered by x.
 *
 * - description: a sentence that says what the chart shows.
 * - reference: an optional horizontal {y, label}, such as a target.
 * - markers: vertical {x, label} lines, such as level changes.
 */
const LineChart = ({
  points,
  description,
  formatValue,
  range,
  reference,
  markers = [],
  height = 160,
}) => {
  const {colors, tones, typography} = useTheme();
  const [size, onLayout] = useLayoutSize();
  const {fontSize, fontFamily} = typography.caption;
  const font = {fontSize, fontFamily, fill: colors.secondaryText};

  const [minY, maxY] = range ?? getValueRange(points.map(point => point.y));
  // Rounded labels can repeat, as 0.5 and 1 do for a count. The last of each stays.
  const yTicks = [
    ...new Map(ticks(minY, maxY, TICK_COUNT).map(y => [formatValue(y), y])),
  ];
  const left =
    MARGIN_DP +
    CHARACTER_WIDTH_EM *
      fontSize *
      Math.max(...yTicks.map(([label]) => label.length));
  const right = (size?.width ?? 0) - MARGIN_DP;
  // The reference's label is above the plot, where no line can cross it.
  const top = fontSize * (reference ? 1.5 : 0.75);
  const bottom = height - fontSize - MARGIN_DP;
  const first = points[0];
  const last = points.at(-1);

  const scaleX = x =>
    first.x === last.x
      ? right
      : left + ((x - first.x) / (last.x - first.x)) * (right - left);
  const scaleY = y => bottom - ((y - minY) / (maxY - minY)) * (bottom - top);
  const line = `M${points.map(({x, y}) => `${scaleX(x)} ${scaleY(y)}`).join('L')}`;

  const hasLabelSpace = index =>
    scaleX(markers[index + 1]?.x ?? last.x) - scaleX(markers[index].x) >
    MIN_MARKER_LABEL_WIDTH_EM * fontSize;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={onLayout}
      style={{height}}>
      {size && (
        <Svg width={size.width} height={height}>
          {yTicks.map(([label, y]) => (
            <Fragment key={label}>
              <Line
                x1={left}
                x2={right}
                y1={scaleY(y)}
                y2={scaleY(y)}
                stroke={colors.divider}
              />
              <SvgText
                {...font}
                x={left - 8}
                y={scaleY(y) + fontSize / 3}
                textAnchor="end">
                {label}
              </SvgText>
            </Fragment>
          ))}
          <Path
            d={`${line}V${bottom}H${scaleX(first.x)}Z`}
            fill={colors.primary}
            fillOpacity={0.09}
          />
          {reference && (
            <>
              <Line
                x1={left}
                x2={right}
                y1={scaleY(reference.y)}
                y2={scaleY(reference.y)}
                stroke={tones.success.foreground}
                strokeDasharray="4 4"
              />
              <SvgText
                {...font}
                fill={tones.success.foreground}
                x={right}
                y={fontSize}
                textAnchor="end">
                {`- - ${reference.label}`}
              </SvgText>
            </>
          )}
          {markers.map(({x, label}, index) => (
            <Fragment key={index}>
              <Line
                x1={scaleX(x)}
                x2={scaleX(x)}
                y1={top}
                y2={bottom}
                stroke={colors.outline}
                strokeDasharray="2 3"
              />
              {hasLabelSpace(index) && (
                <SvgText {...font} x={scaleX(x) + 5} y={bottom - 6}>
                  {label}
                </SvgText>
              )}
            </Fragment>
          ))}
          <Path
            d={line}
            fill="none"
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          <Circle
            cx={scaleX(last.x)}
            cy={scaleY(last.y)}
            r={6.5}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={2}
          />
          {first !== last && (
            <SvgText {...font} x={left} y={height - 4}>
              {first.label}
            </SvgText>
          )}
          <SvgText {...font} x={right} y={height - 4} textAnchor="end">
            {last.label}
          </SvgText>
        </Svg>
      )}
    </View>
  );
};

export default LineChart;
