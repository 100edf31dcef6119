import { useTranslation } from 'react-i18next';
import { errorText } from '../../../utils/errorText.js';
import { MapCaption } from '../MapCaption.jsx';

function hintFor({ drawing, isFar, isCrowded }) {
  if (isFar) return 'far';
  if (drawing.chosen?.moving) return 'moving';
  if (isCrowded) return 'crowded';
  return drawing.problem === 'too-few-points' ? 'corners' : 'adjust';
}

/** What to do next on the drawing map. */
export function SketchHint({ gps, ...state }) {
  const { t } = useTranslation();
  if (gps.busy) return <MapCaption busy text={t('fields.draw.locating')} />;
  if (gps.error) return <MapCaption icon="warning" text={errorText(gps.error)} />;
  return <MapCaption icon="hand-left-outline" text={t(`fields.draw.hints.${hintFor(state)}`)} />;
}
