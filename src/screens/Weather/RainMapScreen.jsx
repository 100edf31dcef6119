import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState, Notice, Row, Screen, useAction } from '../../components/index.js';
import { FarmMap } from '../../components/map/FarmMap.jsx';
import { TOUCH, colours, space } from '../../constants/theme.js';
import { boundsAround, boundsOf, centreOf } from '../../domain/fields/geometry.js';
import { useOnline, useRecords } from '../../store/context.js';
import { useRadar } from '../../store/radar/useRadar.js';
import { errorText } from '../../utils/errorText.js';
import { RadarControls } from './RadarControls.jsx';
import { RadarLegend } from './RadarLegend.jsx';
import { SourceCredit } from './SourceCredit.jsx';
import { usePlayback } from './usePlayback.js';

// About as far as rain travels in an hour.
const REACH_METRES = 50000;

/** Every field's outline, and a pin on the chosen one, since fields are specks at this scale. */
function useFarmLayers(fieldId) {
  const fields = useRecords((tables) => tables.fields.all());
  return useMemo(() => {
    const polygons = fields.map(({ id, boundary }) => ({
      id,
      geometry: boundary,
      stroke: colours.white,
      strokeWidth: 1.5,
    }));
    const chosen = fields.find(({ id }) => id === fieldId);
    if (!chosen) return { polygons, bounds: boundsOf(fields) };
    const position = centreOf(chosen);
    return {
      polygons,
      bounds: boundsAround(position, REACH_METRES),
      markers: [{ id: fieldId, position, label: chosen.name }],
    };
  }, [fields, fieldId]);
}

function RainMap({ fieldId }) {
  const { t } = useTranslation();
  const layers = useFarmLayers(fieldId);
  const { frames, credit, error, show, refresh } = useRadar(layers.bounds);
  const playback = usePlayback(frames);
  const [retry, retrying] = useAction(refresh);
  const overlays = playback.frame?.overlays;
  const failure = error && errorText(error, 'weather.map');
  const retryProps = { label: t('common.retry'), busy: retrying, onPress: retry };

  if (failure && !frames.length)
    return (
      <Screen title={t('weather.map.title')}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t('weather.map.failedTitle')}
          text={failure}
        >
          <Button {...retryProps} />
        </EmptyState>
      </Screen>
    );

  const footer = (
    <View style={styles.footer}>
      <RadarControls frames={frames} playback={playback} />
      <Row wrap style={styles.key}>
        <RadarLegend />
        {credit && (
          <SourceCredit label={t('weather.map.credit', { name: credit.name })} url={credit.url} />
        )}
      </Row>
    </View>
  );

  return (
    <Screen title={t('weather.map.title')} footer={footer}>
      <FarmMap
        label={t('weather.map.title')}
        {...layers}
        overlays={overlays}
        zoomButtons
        onViewChange={show}
        style={styles.map}
      >
        <View style={styles.status}>
          {failure ? (
            <Notice tone="fault" text={failure}>
              <Button kind="second" {...retryProps} />
            </Notice>
          ) : (
            !overlays && <Notice icon="hourglass-outline" text={t('weather.map.loading')} />
          )}
        </View>
      </FarmMap>
    </Screen>
  );
}

export function RainMapScreen({ route }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (online) return <RainMap fieldId={route.params?.fieldId} />;
  return (
    <Screen title={t('weather.map.title')}>
      <EmptyState
        icon="cloud-offline-outline"
        title={t('weather.map.offlineTitle')}
        text={t('weather.map.offlineText')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  // Clear of the map's own buttons.
  status: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: TOUCH + space.lg,
    maxWidth: 360,
  },
  footer: { marginBottom: -space.sm },
  key: { justifyContent: 'space-between', rowGap: 0 },
});
