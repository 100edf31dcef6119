import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/index.js';

export function GridMenu({ selection, openSheet, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = (name) => () => openSheet({ name });
  const screen = (name) => () => navigation.navigate(name);

  const items = [
    { icon: 'checkbox-outline', title: t('rotation.selectCells'), onPress: selection.begin },
    { icon: 'filter', title: t('rotation.sortAndFilter'), onPress: sheet('view') },
    { icon: 'copy-outline', title: t('rotation.copySeason'), onPress: sheet('copy') },
    { icon: 'swap-horizontal', title: t('rotation.replaceCrop'), onPress: sheet('replace') },
    { icon: 'repeat', title: t('rotation.sequences'), onPress: sheet('sequences') },
    { icon: 'options-outline', title: t('rotation.cropRules'), onPress: screen('CropRules') },
    { icon: 'download-outline', title: t('rotation.import'), onPress: screen('Import') },
    { icon: 'print-outline', title: t('rotation.export'), onPress: sheet('export') },
  ];
  return <MenuSheet title={t('crops.rotation')} items={items} onClose={onClose} />;
}
