import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { TOUCH, colours, fonts, radii, space } from '../constants/theme.js';
import { Icon } from './Icon.jsx';
import { IconButton } from './IconButton.jsx';
import { Row } from './Row.jsx';

export function SearchBox({ label, value, onChangeText, style, ...input }) {
  const { t } = useTranslation();
  // In a sheet `value` arrives one commit late, and a phone would undo each letter meanwhile.
  const [{ given, text }, setTyped] = useState({ given: value, text: value });
  if (given !== value) setTyped({ given: value, text: value });

  function type(typed) {
    setTyped({ given, text: typed });
    onChangeText(typed);
  }

  return (
    <Row style={[styles.box, style]}>
      <Icon name="search" size={18} colour={colours.muted} />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.muted}
        value={text}
        onChangeText={type}
        maxFontSizeMultiplier={1.3}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...input}
      />
      {!!value && (
        <IconButton
          icon="close-circle"
          size={20}
          colour={colours.muted}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 6,
    paddingLeft: space.md,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radii.pill,
    backgroundColor: colours.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    fontFamily: fonts.regular,
    fontSize: 14,
    color: colours.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
