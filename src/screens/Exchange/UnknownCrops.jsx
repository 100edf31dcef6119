import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CropSwatch } from '../../components/crops/index.js';
import { ChoiceSheet, ListRow } from '../../components/index.js';
import { CROP_IDS } from '../../domain/crops/index.js';
import { likelyCrops } from '../../domain/crops/matchCrop.js';
import { useFormat } from '../../store/format.js';
import { PreviewList } from './PreviewList.jsx';

function MeaningSheet({ unknown, ...sheet }) {
  const { t } = useTranslation();
  const format = useFormat();
  const likely = likelyCrops(unknown.text);
  const optionOf = (crop) => ({
    value: crop,
    title: format.crop(crop),
    leading: <CropSwatch crop={crop} size={22} />,
  });
  const options = [
    ...likely.map(optionOf),
    { value: undefined, icon: 'text-outline', title: t('exchange.crops.keep') },
    { value: null, icon: 'remove-circle-outline', title: t('exchange.crops.drop') },
    ...CROP_IDS.filter((crop) => !likely.includes(crop))
      .map(optionOf)
      .sort((a, b) => format.compare(a.title, b.title)),
  ];
  return (
    <ChoiceSheet
      title={unknown.text}
      subtitle={t('exchange.crops.question')}
      options={options}
      value={unknown.crop}
      {...sheet}
    />
  );
}

export function UnknownCrops({ crops, onMap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [asked, setAsked] = useState(null);

  function meaningOf(crop) {
    if (crop) return format.crop(crop);
    return t(crop === null ? 'exchange.crops.dropped' : 'exchange.crops.kept');
  }

  return (
    <>
      <PreviewList
        title={t('exchange.crops.title')}
        text={t('exchange.crops.text')}
        tone="caution"
        items={crops}
        renderRow={(unknown) => (
          <ListRow
            leading={<CropSwatch crop={unknown.crop} />}
            title={unknown.text}
            detail={`${t('exchange.crops.cells', { count: unknown.count })} · ${meaningOf(unknown.crop)}`}
            onPress={() => setAsked(unknown)}
          />
        )}
      />
      {asked && (
        <MeaningSheet
          unknown={asked}
          onPick={(crop) => onMap(asked.key, crop)}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
