import { useTranslation } from 'react-i18next';
import { isCatalogueCrop } from '../../domain/crops/index.js';
import { cropRule } from '../../domain/rotation/index.js';
import { useFormat } from '../../store/format.js';
import { useRotationEdits } from '../../store/rotation/edits.js';
import { usePreferences } from '../../store/rotation/farm.js';
import { ruledOutChoice } from '../../store/rotation/preferences.js';
import { AppText, Card, CheckRow, Page, Sheet, attempt } from '../index.js';
import { CropLimits } from './CropLimits.jsx';
import { OwnCropBehaviour } from './OwnCropBehaviour.jsx';

/** A crop's rules. With a `field`, the crop can also be ruled out there. */
export function CropRulesSheet({ crop, field, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const preferences = usePreferences();
  const { setPreference } = useRotationEdits();
  const ruledOut = !!preferences.ruledOut[field?.id]?.includes(crop);

  return (
    <Sheet title={t('crops.rulesOf', { name: format.crop(crop) })} onClose={onClose}>
      <Page>
        {isCatalogueCrop(crop) ? (
          <>
            <AppText kind="small" muted>
              {t('crops.rulesScope')}
            </AppText>
            <CropLimits rule={cropRule(crop, preferences)} />
          </>
        ) : (
          <OwnCropBehaviour crop={crop} />
        )}
        {field && (
          <Card flush>
            <CheckRow
              checked={ruledOut}
              title={t('crops.ruleOut')}
              detail={field.name}
              onPress={() =>
                attempt(() => setPreference(ruledOutChoice(field.id, crop, !ruledOut)))
              }
            />
          </Card>
        )}
      </Page>
    </Sheet>
  );
}
