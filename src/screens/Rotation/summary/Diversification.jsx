import { useTranslation } from 'react-i18next';
import { AppText, Badge, Card, Fill, Row } from '../../../components/index.js';
import { useFormat } from '../../../store/format.js';

export function Diversification({ diversification, arableHa, unplannedHa }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <AppText kind="strong" role="heading">
        {t('rotation.eu.title')}
      </AppText>
      <AppText kind="small" muted>
        {t(diversification.length ? 'rotation.eu.applies' : 'rotation.eu.exempt', {
          area: format.area(arableHa),
        })}
      </AppText>
      {diversification.map(({ test, limit, value, met }) => {
        const figure = test === 'crops' ? format.number : format.percent;
        const rule = t(`rotation.eu.${test}`, { limit: figure(limit) });
        const verdict = t(met ? 'rotation.eu.met' : 'rotation.eu.missed');
        return (
          <Row
            key={test}
            accessible
            role="group"
            aria-label={`${rule}: ${figure(value)}, ${verdict}`}
          >
            <Fill>
              <AppText kind="small">{rule}</AppText>
            </Fill>
            <Badge
              tone={met ? 'good' : 'caution'}
              icon={met ? 'checkmark' : 'alert-circle'}
              label={figure(value)}
            />
          </Row>
        );
      })}
      <AppText kind="caption" muted>
        {unplannedHa > 0 && diversification.length > 0 && `${t('rotation.eu.partial')} `}
        {t('rotation.eu.guidance')}
      </AppText>
    </Card>
  );
}
