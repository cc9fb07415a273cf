import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Brand from '../../components/auth/Brand';
import CurrentPasswordInput from '../../components/auth/CurrentPasswordInput';
import EmailInput from '../../components/auth/EmailInput';
import NoPanelSheet from '../../components/auth/NoPanelSheet';
import SessionEndedAlert from '../../components/auth/SessionEndedAlert';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import FormScreen from '../../components/ui/FormScreen';
import { theme } from '../../constants/theme';
import { useSessionActions } from '../../hooks/auth/useSessionActions';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useOverlay } from '../../hooks/useOverlay';
import { selectExpiredEmail } from '../../store/auth/session.slice';
import { getNextFieldProps } from '../../utils/forms';
import { getErrorText } from '../../utils/toast';

export default function SignInScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { signIn, signUp, deleteAccountWithoutPanel } = useSessionActions();
  const noPanelSheet = useOverlay();
  const [noPanelProps, setNoPanelProps] = useState({ email: '', message: '' });
  const expiredEmail = useSelector(selectExpiredEmail);
  const form = useForm({ defaultValues: { email: route.params?.email ?? expiredEmail ?? '', password: '' } });
  const signInRequest = useFormSubmit(form, sendCredentials, {
    fieldByErrorCode: { rate_limited: 'password' },
  });
  // Signing up with the credentials of an account without a panel creates a panel for that account.
  const panelRequest = useFormSubmit(form, signUp);

  async function sendCredentials(credentials) {
    try {
      await signIn(credentials);
    } catch (error) {
      if (error.code !== 'no_panel') throw error;
      setNoPanelProps({ email: credentials.email, message: getErrorText(error) });
      noPanelSheet.showOverlay();
    }
  }

  function navigateWithEmail(routeName) {
    navigation.navigate(routeName, { email: form.getValues('email') });
  }

  return (
    <FormScreen contentStyle={styles.content}>
      <Brand />
      <SessionEndedAlert />
      <EmailInput control={form.control} {...getNextFieldProps(form, 'password')} />
      <CurrentPasswordInput control={form.control} onSubmitEditing={signInRequest.submitForm} />
      <Button
        label={t('auth.forgotPassword')}
        variant="link"
        isCompact
        onPress={() => navigateWithEmail('PasswordResetRequest')}
        style={styles.resetLink}
      />
      <Button
        label={t('auth.signIn.submit')}
        isLoading={signInRequest.isSubmitting || panelRequest.isSubmitting}
        onPress={signInRequest.submitForm}
      />
      <Button
        label={t('auth.signIn.useInvite')}
        variant="secondary"
        onPress={() => navigation.navigate('AcceptInvite')}
      />
      <View style={styles.signUpPrompt}>
        <AppText variant="secondary" color="textMuted">
          {t('auth.signIn.signUpPrompt')}
        </AppText>
        <Button
          label={t('auth.signIn.signUp')}
          variant="link"
          isCompact
          onPress={() => navigateWithEmail('SignUp')}
        />
      </View>
      <NoPanelSheet
        {...noPanelProps}
        onSignUp={panelRequest.submitForm}
        onDelete={() => deleteAccountWithoutPanel(form.getValues())}
        {...noPanelSheet.props}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.xl, paddingBottom: theme.spacing.sm },
  resetLink: { alignSelf: 'flex-end', marginVertical: -theme.spacing.md },
  signUpPrompt: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: theme.spacing.xs,
  },
});
