import { OFFLINE_SCENE_DAYS } from '@fieldturn/contract';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { colours, space } from '../../../constants/theme.js';
import { daysBefore } from '../../../domain/fields/scenes.js';
import { useOnline } from '../../../store/context.js';
import { useToday } from '../../../store/today.js';
import { DateChip } from './DateChip.jsx';

const WIDTHS = { plain: 72, onlineOnly: 128 };

function layOut(scenes, isOnlineOnly, fontScale) {
  let offset = space.sm;
  return scenes.map((scene, index) => {
    const onlineOnly = isOnlineOnly(scene);
    const length = (onlineOnly ? WIDTHS.onlineOnly : WIDTHS.plain) * Math.max(1, fontScale);
    offset += length;
    return { key: scene.date, scene, onlineOnly, index, length, offset: offset - length };
  });
}

/** A field's dates, newest first. It keeps the chosen `date` in view. */
export function DateStrip({ scenes, date, onPick }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const online = useOnline();
  const firstKept = daysBefore(useToday(), OFFLINE_SCENE_DAYS);
  const list = useRef(null);

  // Online, a recent scene that is still on its way to the device needs no remark.
  const isOnlineOnly = (scene) => !scene.onDevice && (!online || scene.date < firstKept);
  const chips = layOut(scenes, isOnlineOnly, fontScale);
  const chosen = chips.find(({ key }) => key === date);
  const offset = chosen ? Math.max(0, chosen.offset + (chosen.length - width) / 2) : 0;
  useEffect(() => list.current.scrollToOffset({ offset }), [offset]);

  return (
    <View role="radiogroup" aria-label={t('ndvi.dates')} style={styles.strip}>
      <FlatList
        ref={list}
        horizontal
        data={chips}
        getItemLayout={(_, index) => chips[index]}
        renderItem={({ item }) => (
          <DateChip
            scene={item.scene}
            width={item.length}
            onlineOnly={item.onlineOnly}
            chosen={item === chosen}
            onPick={onPick}
          />
        )}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderBottomWidth: 1, borderColor: colours.line, backgroundColor: colours.white },
  chips: { padding: space.sm },
});
