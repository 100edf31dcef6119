import { StyleSheet } from 'react-native';
import { colours, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Fill, Row } from './Row.jsx';
import { Touchable } from './Touchable.jsx';

/** A row of a menu or of settings. `end` names its last icon; null leaves it out. */
export function ListRow({
  icon,
  leading,
  title,
  detail,
  danger,
  onPress,
  end = onPress && 'chevron-forward',
  children,
  ...props
}) {
  const Surface = onPress ? Touchable : Row;
  return (
    <Surface style={styles.row} {...(onPress && { onPress })} {...props}>
      {leading}
      {icon && <Icon name={icon} size={22} colour={danger ? colours.red : colours.green} />}
      <Fill>
        <AppText colour={danger && colours.red}>{title}</AppText>
        {!!detail && (
          <AppText kind="small" muted>
            {detail}
          </AppText>
        )}
      </Fill>
      {children}
      {end && <Icon name={end} colour={colours.muted} />}
    </Surface>
  );
}

/** A row that is ticked or not, or with `radio`, chosen among others. */
export function CheckRow({ checked, radio, ...row }) {
  const [on, off] = radio
    ? ['radio-button-on', 'radio-button-off']
    : ['checkbox', 'square-outline'];
  return (
    <ListRow
      role={radio ? 'radio' : 'checkbox'}
      aria-checked={checked}
      icon={checked ? on : off}
      end={null}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
