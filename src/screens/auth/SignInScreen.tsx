import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toApiError } from '../../api/apiError';
import { useSignInMutation, type SignInRequest } from '../../api/generated/endpoints';
import { fieldRules } from '../../api/generated/fieldRules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { Column, Row } from '../../components/Layout';
import { ErrorBanner } from '../../components/States';
import { SignedInContext, useRuntime } from '../../hooks/useServices';
import { useSubmit } from '../../hooks/useSubmit';
import { useTheme } from '../../theme/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { EntryCard } from './components/EntryCard';
import { SessionNotice } from './components/SessionNotice';
import { WelcomeHero } from './components/WelcomeHero';

const rules = fieldRules.SignInRequest;

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { session } = useRuntime();
  const expiredAccount = useContext(SignedInContext)?.account;
  const [signIn, { originalArgs: lastRequest }] = useSignInMutation();
  const form = useForm<SignInRequest>({
    defaultValues: { email: expiredAccount?.user.email ?? '', password: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(form, async values =>
    session.start(await signIn(values).unwrap()),
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.card }]}
    >
      {isFocused && <StatusBar barStyle="light-content" />}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WelcomeHero />
        <Column
          padding="xl"
          style={[styles.panel, { backgroundColor: colors.card, marginBottom: insets.bottom }]}
        >
          <AppText variant="title" role="heading">
            {t('auth.signIn')}
          </AppText>
          <SessionNotice />
          <FormTextField
            control={form.control}
            name="email"
            rule={rules.email}
            kind="email"
            icon="mail-outline"
            label={t('auth.email')}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            rule={rules.password}
            kind="password"
            icon="lock-closed-outline"
            label={t('auth.password')}
            returnKeyType="go"
            onSubmitEditing={submit}
          />
          <Row justify="flex-end" style={styles.link}>
            <Button
              variant="text"
              size="compact"
              label={t('auth.forgotPassword')}
              onPress={() =>
                navigation.navigate('ResetPassword', { email: form.getValues('email') })
              }
            />
          </Row>
          <ErrorBanner error={error} />
          {lastRequest && toApiError(error).code === 'account_deactivated' && (
            <Button
              variant="secondary"
              label={t('settings.deletion.open')}
              onPress={() =>
                navigation.navigate('SignedOutDeletion', { email: lastRequest.email.trim() })
              }
            />
          )}
          <Button label={t('auth.signIn')} isLoading={isSubmitting} onPress={submit} />
          <AppText variant="caption" color="muted" align="center">
            {t('auth.newHere')}
          </AppText>
          <Row align="stretch">
            <EntryCard
              icon="keypad-outline"
              tone="info"
              title={t('auth.joinFleet')}
              subtitle={t('auth.joinFleetHint')}
              onPress={() => navigation.navigate('JoinFleet')}
            />
            <EntryCard
              icon="business-outline"
              tone="violet"
              title={t('auth.createFleet')}
              subtitle={t('auth.createFleetHint')}
              onPress={() => navigation.navigate('CreateFleet')}
            />
          </Row>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  panel: {
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  link: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
