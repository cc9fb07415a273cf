import { useRequestEmailCodeMutation } from '../../api/account.api';
import ConfirmEmailForm from '../../components/settings/ConfirmEmailForm';
import { useAccount } from '../../hooks/useAccount';

export default function ConfirmEmailScreen({ route }) {
  const { email, code } = route.params;
  const { user } = useAccount();
  const [requestEmailCode] = useRequestEmailCodeMutation();
  // A code for a new address needs the password, which only ChangeEmailScreen has.
  const requestCode = email === user.email ? () => requestEmailCode().unwrap() : undefined;

  return <ConfirmEmailForm email={email} linkedCode={code} requestCode={requestCode} />;
}
