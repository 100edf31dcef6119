import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme.js';
import { Button, Sheet } from '../index.js';
import { CropList } from './CropList.jsx';

/** Picks a crop and closes. With `clearable`, it can also pick null. */
export function CropPickerSheet({ title, subtitle, clearable, onPick, onClose, ...list }) {
  const { t } = useTranslation();

  function pick(crop) {
    onClose();
    onPick(crop);
  }

  const none = clearable ? (
    <Button kind="second" label={t('crops.none')} onPress={() => pick(null)} style={styles.none} />
  ) : null;

  return (
    <Sheet tall title={title ?? t('crops.choose')} subtitle={subtitle} onClose={onClose}>
      <CropList header={none} onPick={pick} {...list} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ none: { marginBottom: space.sm } });
