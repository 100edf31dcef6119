import { StyleSheet, TextInput, View } from 'react-native';
import { colours, fonts, radii, space } from '../constants/theme.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { Row } from './Row.jsx';
import { Touchable } from './Touchable.jsx';
import { useAnnouncement } from './useAnnouncement.js';

/** A label above a control, and its error or hint under it. */
export function FormField({ label, error, hint, children }) {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText kind="label">{label}</AppText>
      {children}
      {error ? (
        <AppText kind="small" role="alert" colour={colours.red}>
          {error}
        </AppText>
      ) : (
        !!hint && (
          <AppText kind="small" muted>
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}

export function TextField({ label, error, hint, ...input }) {
  return (
    <FormField label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.muted}
        style={[
          styles.box,
          styles.input,
          input.multiline && styles.multiline,
          !!error && styles.wrong,
        ]}
        {...input}
      />
    </FormField>
  );
}

/** Looks like an input, and opens a picker. `leading` sits inside the box, `beside` after it. */
export function PickerField({
  label,
  value,
  placeholder,
  icon = 'chevron-down',
  leading,
  beside,
  onPress,
  children,
  ...notes
}) {
  return (
    <FormField label={label} {...notes}>
      <Row>
        <Touchable
          aria-label={`${label}: ${value || placeholder}`}
          onPress={onPress}
          style={[styles.box, styles.picker, !!notes.error && styles.wrong]}
        >
          {leading}
          <AppText muted={!value} style={styles.value}>
            {value || placeholder}
          </AppText>
          <Icon name={icon} colour={colours.muted} />
        </Touchable>
        {beside}
      </Row>
      {children}
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    padding: space.md,
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: radii.card,
    backgroundColor: colours.white,
  },
  input: { fontFamily: fonts.regular, fontSize: 16, color: colours.text },
  multiline: { minHeight: 110, textAlignVertical: 'top' },
  wrong: { borderColor: colours.alert },
  picker: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1 },
});
