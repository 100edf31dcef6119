import { StyleSheet } from 'react-native';
import { AppText, Touchable, attempt } from '../../components/index.js';
import { TOUCH } from '../../constants/theme.js';
import { useServices } from '../../store/context.js';

/** The linked credit that a source's licence asks for. */
export function SourceCredit({ label, url }) {
  const { openUrl } = useServices();
  return (
    <Touchable role="link" onPress={() => attempt(() => openUrl(url))} style={styles.link}>
      <AppText kind="caption" muted centred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH, alignSelf: 'center', justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
