import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '../../../assets/mark.png';
import { AppText, Notice } from '../../components/index.js';
import { colours, space } from '../../constants/theme.js';
import { useSessionState } from '../../store/context.js';
import { CodeForm } from './CodeForm.jsx';
import { EmailForm } from './EmailForm.jsx';

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const [{ email, codeSent }, setStep] = useState({ email: expiredEmail ?? '', codeSent: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={styles.panel}>
          <Image source={mark} alt="" style={styles.mark} />
          <AppText kind="display" role="heading" colour={colours.lime}>
            Fieldturn
          </AppText>
          <AppText centred colour={colours.white}>
            {t('auth.tagline')}
          </AppText>
        </View>
        <View style={styles.form}>
          {!!expiredEmail && <Notice tone="caution" text={t('auth.expired')} />}
          {codeSent ? (
            <CodeForm email={email} onChangeEmail={() => setStep({ email, codeSent: false })} />
          ) : (
            <EmailForm
              email={email}
              onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  statusBar: { backgroundColor: colours.forest },
  panel: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 36,
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
    backgroundColor: colours.forest,
  },
  mark: { width: 72, height: 72 },
  form: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: space.md, padding: space.xl },
});
