import Slider from '@react-native-community/slider';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native';
import { CropSwatch } from '../../../components/crops/index.js';
import { AppText, Fill, Row } from '../../../components/index.js';
import { TOUCH, colours, fonts, radii, space } from '../../../constants/theme.js';
import { parseArea } from '../../../domain/planning/areas.js';
import { useFormat } from '../../../store/format.js';

const INPUT_WIDTH = 72;
const FEWEST_STEPS = 40;
const SAME_WITHIN = 0.001;

/** A round step that gives the slider some dozens or hundreds of stops. */
const stepFor = (range) => 10 ** Math.max(-1, Math.floor(Math.log10(range / FEWEST_STEPS)));

/** An area as it would be typed: with the language's decimal mark, and no grouping. */
function typable(value, format) {
  const decimalMark = format.number(0, 1)[1];
  return String(Number(value.toFixed(value < 1 ? 2 : value < 1000 ? 1 : 0))).replace(
    '.',
    decimalMark,
  );
}

export function TargetRow({ crop, targetHa, plannedHa, landHa, onChange, whileWrong }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  // What was typed shows until something else changes the area.
  const [typed, setTyped] = useState(null);

  const value = format.fromHa(targetHa);
  const most = Math.max(1, Math.ceil(format.fromHa(landHa)));
  const text =
    typed && Math.abs(typed.value - value) < SAME_WITHIN ? typed.text : typable(value, format);
  const isWrong = parseArea(text) === null;
  const label = `${format.crop(crop)}, ${format.areaUnitName}`;

  useEffect(() => (isWrong ? whileWrong() : undefined), [isWrong, whileWrong]);

  function type(newText) {
    const area = parseArea(newText);
    setTyped({ text: newText, value: area ?? value });
    if (area !== null) onChange(format.toHa(area));
  }

  return (
    <View>
      <Row>
        <CropSwatch crop={crop} />
        <Fill>
          <AppText kind="label">{format.crop(crop)}</AppText>
          <AppText kind="caption" muted>
            {t('planner.planned', { area: plannedHa === null ? '–' : format.area(plannedHa) })}
          </AppText>
        </Fill>
        <TextInput
          aria-label={label}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          value={text}
          onChangeText={type}
          style={[styles.input, { width: INPUT_WIDTH * fontScale }, isWrong && styles.wrong]}
        />
        <AppText kind="small" muted>
          {format.areaUnitName}
        </AppText>
      </Row>
      {isWrong && (
        <AppText kind="small" role="alert" colour={colours.red} style={styles.error}>
          {t('planner.notAnArea', { example: format.number(12.5, 1) })}
        </AppText>
      )}
      <Slider
        accessibilityLabel={label}
        aria-valuemin={0}
        aria-valuemax={most}
        aria-valuenow={Math.min(most, Math.round(value))}
        value={Math.min(most, value)}
        maximumValue={most}
        step={stepFor(most)}
        onValueChange={(area) => onChange(format.toHa(area))}
        minimumTrackTintColor={colours.green}
        maximumTrackTintColor={colours.outline}
        thumbTintColor={colours.green}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH,
    paddingHorizontal: space.sm,
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: radii.cell,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colours.text,
    textAlign: 'right',
  },
  wrong: { borderColor: colours.alert },
  error: { marginTop: space.xs },
  slider: { height: TOUCH, marginVertical: -6 },
});
