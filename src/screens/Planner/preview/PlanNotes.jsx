import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Button, Card, Fill, Icon, Row } from '../../../components/index.js';
import { colours } from '../../../constants/theme.js';
import { useFormat } from '../../../store/format.js';
import { planTexts } from '../../../utils/planText.js';

const SHOWN_AT_FIRST = 4;

function Notes({ title, icon, colour, texts }) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  if (!texts.length) return null;
  const shown = showsAll ? texts : texts.slice(0, SHOWN_AT_FIRST);

  return (
    <Card>
      <AppText kind="strong" role="heading">
        {title}
      </AppText>
      {shown.map((text) => (
        <Row key={text} style={styles.note}>
          <Icon name={icon} size={18} colour={colour} />
          <Fill>
            <AppText kind="small">{text}</AppText>
          </Fill>
        </Row>
      ))}
      {shown.length < texts.length && (
        <Button
          kind="quiet"
          label={t('planner.showAll', { total: texts.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}

/** Why targets were missed, why the plan is sound, and what it leaves alone. */
export const PlanNotes = memo(function PlanNotes({ plan, rows }) {
  const { t } = useTranslation();
  const staying = rows.filter((row) => row.stays).length;
  const { missed, sound, untouched } = planTexts(plan, staying, useFormat());
  return (
    <>
      <Notes
        title={t('planner.missed.title')}
        icon="information-circle"
        colour={colours.amber}
        texts={missed}
      />
      <Notes
        title={t('planner.sound.title')}
        icon="checkmark-circle"
        colour={colours.green}
        texts={sound}
      />
      <Notes
        title={t('planner.untouched.title')}
        icon="remove-circle-outline"
        colour={colours.muted}
        texts={untouched}
      />
    </>
  );
});

const styles = StyleSheet.create({ note: { alignItems: 'flex-start' } });
