import { ndviColour } from '@fieldturn/contract';
import dayjs from 'dayjs';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, G, Line, Polyline, Text } from 'react-native-svg';
import { useWidth } from '../../../components/index.js';
import { colours, fonts } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';

const HEIGHT = 160;
const PLOT = { left: 28, right: 10, top: 28, bottom: HEIGHT - 22 };
const LEVELS = [0, 0.5, 1];
const MONTHS_NAMED = [1, 4, 7, 10];

const Label = (props) => (
  <Text fontFamily={fonts.regular} fontSize={12} fill={colours.muted} {...props} />
);

/** NDVI against time over a `span` of two dates. A tap picks the nearest point. */
export function CurveChart({ label, span: [from, to], points, events, date, onPick }) {
  const format = useFormat();
  const [width, onLayout] = useWidth(300);
  const month = useMemo(() => new Intl.DateTimeFormat(format.locale, { month: 'long' }), [format]);

  const days = dayjs(to).diff(from, 'day');
  const xOf = (day) =>
    PLOT.left + (dayjs(day).diff(from, 'day') / days) * (width - PLOT.left - PLOT.right);
  const yOf = (ndvi) => PLOT.bottom - Math.max(0, ndvi) * (PLOT.bottom - PLOT.top);
  const dots = points.map((point) => ({ ...point, x: xOf(point.date), y: yOf(point.meanNdvi) }));
  const chosen = dots.find((dot) => dot.date === date);
  const months = MONTHS_NAMED.map((count) => dayjs(from).startOf('month').add(count, 'month'));

  const nearest = (x) => dots.reduce((a, b) => (Math.abs(b.x - x) < Math.abs(a.x - x) ? b : a));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(({ x }) => onPick(nearest(x).date));

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible role="img" aria-label={label} collapsable={false} onLayout={onLayout}>
        <Svg width={width} height={HEIGHT}>
          {LEVELS.map((level) => (
            <G key={level}>
              <Line
                x1={PLOT.left}
                x2={width}
                y1={yOf(level)}
                y2={yOf(level)}
                stroke={colours.line}
              />
              <Label y={yOf(level) + 4}>{format.number(level, 1)}</Label>
            </G>
          ))}
          {months.map((first) => (
            <G key={first.month()}>
              <Line
                x1={xOf(first)}
                x2={xOf(first)}
                y1={PLOT.top}
                y2={PLOT.bottom + 4}
                stroke={colours.line}
              />
              <Label x={xOf(first)} y={HEIGHT - 4} textAnchor="middle">
                {month.format(first.toDate())}
              </Label>
            </G>
          ))}
          {events.map((event, i) => {
            const x = xOf(event.date);
            const y = 10 + event.line * 13;
            const side = x > width - 70 ? -1 : 1;
            return (
              <G key={i}>
                <Line
                  x1={x}
                  x2={x}
                  y1={y - 9}
                  y2={PLOT.bottom}
                  stroke={colours.grey}
                  strokeDasharray="3 3"
                />
                <Label x={x + 4 * side} y={y} textAnchor={side > 0 ? 'start' : 'end'}>
                  {event.label}
                </Label>
              </G>
            );
          })}
          <Polyline
            points={dots.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colours.forestLight}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {dots.map((dot) => (
            <Circle
              key={dot.date}
              cx={dot.x}
              cy={dot.y}
              r={3}
              fill={ndviColour(dot.meanNdvi)}
              stroke={colours.forestLight}
              strokeWidth={0.75}
            />
          ))}
          {chosen && (
            <Circle
              cx={chosen.x}
              cy={chosen.y}
              r={7}
              fill="none"
              stroke={colours.forest}
              strokeWidth={2}
            />
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
