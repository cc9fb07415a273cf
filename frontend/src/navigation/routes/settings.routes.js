import InviteEditorScreen from '../../screens/members/InviteEditorScreen';
import MemberEditorScreen from '../../screens/members/MemberEditorScreen';
import MembersScreen from '../../screens/members/MembersScreen';
import ChangePasswordScreen from '../../screens/settings/ChangePasswordScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import JoinPanelScreen from '../../screens/settings/JoinPanelScreen';
import NotificationSettingsScreen from '../../screens/settings/NotificationSettingsScreen';
import PanelsScreen from '../../screens/settings/PanelsScreen';
import PlanScreen from '../../screens/settings/PlanScreen';
import ProfileScreen from '../../screens/settings/ProfileScreen';
import UnsentScreen from '../../screens/settings/UnsentScreen';
import { withAdminGuard } from '../withAdminGuard';

export default {
  Profile: ProfileScreen,
  ChangePassword: ChangePasswordScreen,
  DeleteAccount: DeleteAccountScreen,
  NotificationSettings: NotificationSettingsScreen,
  Unsent: UnsentScreen,
  Panels: PanelsScreen,
  JoinPanel: JoinPanelScreen,
  Members: withAdminGuard(MembersScreen),
  MemberEditor: withAdminGuard(MemberEditorScreen),
  InviteEditor: withAdminGuard(InviteEditorScreen),
  Plan: withAdminGuard(PlanScreen),
};
