import { emailSchema } from '@fieldturn/contract';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../../components/index.js';
import { useServices } from '../../store/context.js';
import { useSingleInputForm } from './useSingleInputForm.js';

export function EmailForm({ email, onSent }) {
  const { t, i18n } = useTranslation();
  const { auth } = useServices();
  const form = useSingleInputForm({
    schema: emailSchema,
    initial: email,
    async send(address) {
      await auth.requestCode(address, i18n.language);
      onSent(address);
    },
  });

  return (
    <>
      <TextField
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        {...form.input}
      />
      <Button label={t('auth.sendCode')} {...form.button} />
    </>
  );
}
