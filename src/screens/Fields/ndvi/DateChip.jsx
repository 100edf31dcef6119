import { isUsableScene } from '@fieldturn/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/index.js';
import { colours, radii, space } from '../../../constants/theme.js';
import { cloudShare } from '../../../domain/fields/scenes.js';
import { yearOf } from '../../../domain/seasons/index.js';
import { useFormat } from '../../../store/format.js';

const MARGIN = 3;
const LOOKS = {
  clear: { ink: colours.text, ground: colours.white, edge: colours.outline },
  clearChosen: { ink: colours.lime, ground: colours.forest },
  cloudy: { ink: colours.muted, ground: colours.greyWash },
  cloudyChosen: { ink: colours.white, ground: colours.muted },
};

export const DateChip = memo(function DateChip({ scene, width, onlineOnly, chosen, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const usable = isUsableScene(scene);
  const {
    ink,
    ground,
    edge = ground,
  } = LOOKS[`${usable ? 'clear' : 'cloudy'}${chosen ? 'Chosen' : ''}`];
  const percent = format.percent(cloudShare(scene));
  const spoken = [
    format.date(scene.date),
    t('ndvi.cloud', { percent }),
    !usable && t('ndvi.tooCloudy'),
    onlineOnly && t('ndvi.availableOnline'),
  ];

  return (
    <Touchable
      testID={`date-${scene.date}`}
      role="radio"
      aria-checked={chosen}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => onPick(scene.date)}
      style={[
        styles.chip,
        { width: width - 2 * MARGIN, backgroundColor: ground, borderColor: edge },
      ]}
    >
      <AppText kind={usable ? 'label' : 'small'} colour={ink} numberOfLines={1}>
        {onlineOnly ? format.date(scene.date) : format.dayMonth(scene.date)}
      </AppText>
      <AppText kind="caption" colour={ink} numberOfLines={1}>
        {onlineOnly ? t('ndvi.availableOnline') : yearOf(scene.date)}
      </AppText>
      <Row style={styles.cloud}>
        <Icon name={usable ? 'cloud-outline' : 'cloud'} size={13} colour={ink} />
        <AppText kind="caption" colour={ink}>
          {percent}
        </AppText>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    marginHorizontal: MARGIN,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  cloud: { gap: 3 },
});
