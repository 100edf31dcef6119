import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, Icon, Notice, Page, Row } from '../../components/index.js';
import { colours } from '../../constants/theme.js';
import { FILE_LIMITS } from '../../domain/exchange/index.js';
import { errorText } from '../../utils/errorText.js';

const KINDS = [
  { key: 'boundaries', icon: 'map-outline', formats: ['GeoJSON', 'KML', 'KMZ'] },
  { key: 'history', icon: 'grid-outline', formats: ['XLSX', 'CSV', 'TSV'] },
];

/** What can be imported, under the reason why the last file could not. */
export function FileGuide({ error }) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Notice
          strip
          tone="fault"
          text={`${errorText(error, 'exchange')} ${t('exchange.nothingChanged')}`}
        />
      )}
      <Page tabIndex={0}>
        {KINDS.map(({ key, icon, formats }) => (
          <Card key={key}>
            <Row>
              <Icon name={icon} size={24} colour={colours.green} />
              <AppText kind="heading" role="heading" style={styles.heading}>
                {t(`exchange.guide.${key}.title`)}
              </AppText>
            </Row>
            <AppText muted>{t(`exchange.guide.${key}.text`)}</AppText>
            <Row wrap>
              {formats.map((name) => (
                <Badge key={name} label={name} tone="good" />
              ))}
            </Row>
          </Card>
        ))}
        <AppText kind="small" muted centred>
          {t('exchange.guide.promise', { limit: FILE_LIMITS.fileMb })}
        </AppText>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({ heading: { flex: 1 } });
