import { memo } from 'react';
import { Circle, Path, Rect, Text } from 'react-native-svg';
import { colours, radii } from '../../constants/theme.js';
import { cropColour } from '../../domain/crops/index.js';
import { fitLabel } from './fitLabel.js';

const PLAN = { fillOpacity: 0.4, stroke: colours.muted, strokeWidth: 1.25, strokeDasharray: '5 3' };
const SELECTED = { stroke: colours.forest, strokeWidth: 3 };

function Label({ text, x, y, width, fontSize }) {
  const { lines, fontSize: size } = fitLabel(text, width, fontSize);
  const lineHeight = size * 1.25;
  const firstBaseline = y - ((lines.length - 1) * lineHeight) / 2 + size * 0.36;
  return lines.map((line, i) => (
    <Text key={i} x={x} y={firstBaseline + i * lineHeight} fontSize={size}>
      {line}
    </Text>
  ));
}

const Mark = ({ x, y, fill, strokes }) => (
  <>
    <Circle cx={x} cy={y} r={8.5} fill={fill} stroke={colours.white} />
    <Path
      d={`M${x} ${y}${strokes}`}
      fill="none"
      stroke={colours.white}
      strokeWidth={2}
      strokeLinecap="round"
    />
  </>
);

/** One season of one field, drawn in a box of an Svg. */
export const CellShape = memo(function CellShape({
  crop,
  planned,
  warning,
  selected,
  text,
  fontSize,
  editable,
  ...box
}) {
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  return (
    <>
      <Rect
        // On iOS a shape keeps its dashes when they are taken away.
        key={planned}
        {...box}
        rx={radii.cell}
        fill={crop ? cropColour(crop) : colours.greyWash}
        {...(planned && PLAN)}
        {...(selected && SELECTED)}
      />
      {crop ? (
        <Label text={text} x={x} y={y} width={box.width - 6} fontSize={fontSize} />
      ) : (
        editable && (
          <Path d={`M${x - 5} ${y}h10m-5 -5v10`} stroke={colours.muted} strokeWidth={1.25} />
        )
      )}
      {warning && (
        <Mark
          x={box.x + box.width - 7}
          y={box.y + 5}
          fill={colours.alert}
          strokes="m0 -4v4.5m0 3.5v0.01"
        />
      )}
      {selected && (
        <Mark x={box.x + 7} y={box.y + 5} fill={colours.forest} strokes="m-3.5 0l2.5 2.5l4.5 -5" />
      )}
    </>
  );
});
