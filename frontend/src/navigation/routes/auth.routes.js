import AcceptInviteScreen from '../../screens/auth/AcceptInviteScreen';
import PasswordResetConfirmScreen from '../../screens/auth/PasswordResetConfirmScreen';
import PasswordResetRequestScreen from '../../screens/auth/PasswordResetRequestScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';

export default {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  AcceptInvite: AcceptInviteScreen,
  PasswordResetRequest: PasswordResetRequestScreen,
  PasswordResetConfirm: PasswordResetConfirmScreen,
};
