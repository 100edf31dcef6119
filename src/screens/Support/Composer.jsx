import { LIMITS } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AppText, IconButton, Row, useAction, useLeaveGuard } from '../../components/index.js';
import { colours, radii, space, type } from '../../constants/theme.js';
import { isTooLong } from '../../store/support/messages.js';

export function Composer({ onSend }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const written = Boolean(text.trim());
  useLeaveGuard(written);

  const [send] = useAction(async () => {
    await onSend(text);
    // What was typed while the message was being saved stays.
    setText((now) => now.replace(text, ''));
  }, 'support');

  return (
    <>
      <Row style={styles.row}>
        <TextInput
          multiline
          aria-label={t('support.message')}
          placeholder={t('support.message')}
          placeholderTextColor={colours.muted}
          value={text}
          onChangeText={setText}
          style={[styles.input, isTooLong(text) && styles.wrong]}
        />
        <IconButton
          icon="send"
          size={20}
          label={t('support.send')}
          disabled={!written || isTooLong(text)}
          onPress={send}
          style={styles.send}
        />
      </Row>
      {isTooLong(text) && (
        <AppText kind="small" role="alert" colour={colours.red}>
          {t('support.errors.too-long', { limit: LIMITS.supportMessage })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    ...type.body,
    flex: 1,
    minHeight: 48,
    maxHeight: 140,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colours.outline,
    borderRadius: radii.card,
    backgroundColor: colours.white,
    color: colours.text,
  },
  wrong: { borderColor: colours.alert },
  send: { width: 48, height: 48, borderRadius: radii.pill, backgroundColor: colours.lime },
});
