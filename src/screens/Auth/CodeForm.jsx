import { CODE_MINUTES, codeSchema } from '@fieldturn/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Notice, TextField, useBackButton } from '../../components/index.js';
import { useServices } from '../../store/context.js';
import { errorText } from '../../utils/errorText.js';
import { useSingleInputForm } from './useSingleInputForm.js';

export function CodeForm({ email, onChangeEmail }) {
  const { t, i18n } = useTranslation();
  useBackButton(onChangeEmail);
  const { auth } = useServices();
  const form = useSingleInputForm({
    schema: codeSchema,
    send: (code) => auth.verifyCode(email, code),
  });
  const [resend, setResend] = useState({});

  async function sendAgain() {
    setResend({ busy: true });
    try {
      await auth.requestCode(email, i18n.language);
      form.reset();
      setResend({ notice: { tone: 'good', text: t('auth.sentAgain') } });
    } catch (error) {
      setResend({ notice: { tone: 'fault', text: errorText(error, 'auth') } });
    }
  }

  return (
    <>
      <AppText>{t('auth.sentTo', { email, minutes: CODE_MINUTES })}</AppText>
      <TextField
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        {...form.input}
      />
      <Button label={t('auth.signIn')} {...form.button} />
      {resend.notice && <Notice {...resend.notice} />}
      <Button kind="second" label={t('auth.sendAgain')} busy={resend.busy} onPress={sendAgain} />
      <Button kind="quiet" label={t('auth.changeEmail')} onPress={onChangeEmail} />
    </>
  );
}
