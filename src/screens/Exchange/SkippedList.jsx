import { LIMITS } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/index.js';
import { useFormat } from '../../store/format.js';
import { PreviewList } from './PreviewList.jsx';

export function SkippedList({ skipped }) {
  const { t } = useTranslation();
  const format = useFormat();
  const limits = {
    least: format.area(LIMITS.minAreaHa),
    most: format.area(LIMITS.maxAreaHa),
    points: format.number(LIMITS.boundaryPoints),
  };

  function renderRow({ name, reason, row, column, isPart, year, crop }) {
    const title = [
      name,
      row && t('exchange.row', { number: row }),
      column && t('exchange.column', { number: column }),
      isPart && t('exchange.onePart'),
    ];
    const detail = t(`exchange.reasons.${reason}`, {
      ...limits,
      year,
      crop: crop && format.crop(crop),
    });
    return <ListRow title={title.filter(Boolean).join(' · ')} detail={detail} />;
  }

  return <PreviewList title={t('exchange.counts.skipped')} items={skipped} renderRow={renderRow} />;
}
