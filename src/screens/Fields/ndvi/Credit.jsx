import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/index.js';
import { yearOf } from '../../../domain/seasons/index.js';

export function Credit({ imagery: { scenes, sample } }) {
  const { t } = useTranslation();
  const years = new Set([scenes.at(-1), scenes[0]].map((scene) => yearOf(scene.date)));
  return (
    <AppText kind="caption" muted centred>
      {sample ? t('ndvi.sampleCredit') : t('ndvi.credit', { years: [...years].join('–') })}
    </AppText>
  );
}
