import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/index.js';

const LOOKS = {
  open: { icon: 'flag', tone: 'caution' },
  resolved: { icon: 'checkmark-circle', tone: 'good' },
};

export function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`notes.status.${status}`)} {...LOOKS[status]} />;
}
