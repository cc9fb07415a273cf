import { INVITE_CODE_LENGTH, normalizeCode } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import { extractInviteCode } from '../../utils/auth/inviteCode';
import ControlledInput from '../ui/ControlledInput';

function validateInviteCode(code) {
  const codeLength = normalizeCode(code).length;
  if (codeLength === 0) return { code: 'required' };
  return codeLength < INVITE_CODE_LENGTH ? { code: 'too_short', limit: INVITE_CODE_LENGTH } : null;
}

export default function InviteCodeInput({ form, ...inputProps }) {
  const { t } = useTranslation();

  function handleChangeText(text) {
    form.setValue('code', extractInviteCode(text), { shouldDirty: true });
    form.clearErrors('code');
  }

  return (
    <ControlledInput
      control={form.control}
      name="code"
      label={t('auth.invite.code')}
      placeholder="XXXX-XXXX"
      validate={validateInviteCode}
      onChangeText={handleChangeText}
      keyboardType="ascii-capable"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      {...inputProps}
    />
  );
}
