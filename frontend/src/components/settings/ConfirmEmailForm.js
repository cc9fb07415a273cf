import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useConfirmEmailMutation, useLazyGetAccountQuery } from '../../api/account.api';
import { useLinkedCode } from '../../hooks/auth/useLinkedCode';
import { useAccount } from '../../hooks/useAccount';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { showToast } from '../../utils/toast';
import EmailCodeScreen from '../auth/EmailCodeScreen';
import SubmitButton from '../auth/SubmitButton';

function hasConfirmedAddress(user, email) {
  return user?.email === email && user.isEmailVerified;
}

export default function ConfirmEmailForm({ email, linkedCode, requestCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { user } = useAccount();
  const [confirmEmail] = useConfirmEmailMutation();
  const [fetchAccount] = useLazyGetAccountQuery();
  const form = useForm({ defaultValues: { code: '' } });
  const { submitForm, isSubmitting } = useFormSubmit(form, sendCode, {
    fieldByErrorCode: { reset_code_invalid: 'code', email_taken: 'code' },
  });
  useLinkedCode(form, linkedCode);

  async function sendCode(values) {
    try {
      await confirmEmail(values).unwrap();
    } catch (error) {
      if (error.code !== 'reset_code_invalid') throw error;
      // An attempt whose response was lost may have used the code.
      const { data: account } = await fetchAccount();
      if (hasConfirmedAddress(account?.user, email)) return;
      // A link does not say which account its code belongs to.
      const mayBeOtherAccount = Boolean(linkedCode) && email !== user.email;
      throw mayBeOtherAccount ? { reason: 'other_account', email: user.email, ...error } : error;
    }
  }

  // The account also shows a confirmation whose response was lost, or one from another phone.
  const isConfirmed = hasConfirmedAddress(user, email);
  useEffect(() => {
    if (!isConfirmed || !isFocused) return;
    showToast(t('settings.email.confirmed'));
    navigation.goBack();
  }, [isConfirmed, isFocused, navigation, t]);

  return (
    <EmailCodeScreen form={form} email={email} requestCode={requestCode} onCodeComplete={submitForm}>
      <SubmitButton
        label={t('settings.email.confirmAddress')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </EmailCodeScreen>
  );
}
