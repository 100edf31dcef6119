import { LIMITS } from '@fieldturn/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';
import { CROP_IDS, isCatalogueCrop } from '../../domain/crops/index.js';
import { searchCrops } from '../../domain/crops/searchCrops.js';
import { useFormat } from '../../store/format.js';
import { useFarmCrops } from '../../store/rotation/farm.js';
import { ListRow, SearchBox } from '../index.js';
import { CropCard } from './CropCard.jsx';

/**
 * The farm's crops and then the rest of the catalogue, under a search that also takes the user's
 * own text. `header` shows until something is typed; `describe(crop)` gives a card's note and tone.
 */
export function CropList({ header, describe, catalogueOnly, onPick, onRules }) {
  const { t } = useTranslation();
  const format = useFormat();
  const farmCrops = useFarmCrops();
  const [query, setQuery] = useState('');

  const crops = useMemo(() => {
    const byName = [...CROP_IDS].sort((a, b) => format.compare(format.crop(a), format.crop(b)));
    return [...new Set([...farmCrops, ...byName])].filter(
      (crop) => !catalogueOnly || isCatalogueCrop(crop),
    );
  }, [farmCrops, format, catalogueOnly]);

  const { found, related = [], named, ownText } = searchCrops(crops, query, format.crop);
  const ownCrop = !catalogueOnly && ownText;

  function submit() {
    const crop = named ?? (!found.length && ownCrop);
    if (crop) onPick(crop);
  }

  return (
    <>
      <SearchBox
        label={t(catalogueOnly ? 'common.search' : 'crops.search')}
        value={query}
        maxLength={LIMITS.cropText}
        onChangeText={setQuery}
        onSubmitEditing={submit}
        style={styles.search}
      />
      <FlatList
        data={[...found, ...related]}
        keyExtractor={(crop) => `crop/${crop}`}
        initialNumToRender={header ? 4 : 10}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={query ? null : header}
        ListEmptyComponent={ownCrop ? null : <ListRow title={t('common.nothingFound')} />}
        ListFooterComponent={
          ownCrop ? (
            <CropCard
              crop={ownCrop}
              title={t('crops.useOwn', { name: ownCrop })}
              note={t('crops.ownCrop')}
              onPick={onPick}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <CropCard crop={item} {...describe?.(item)} onPick={onPick} onRules={onRules} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  list: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
});
