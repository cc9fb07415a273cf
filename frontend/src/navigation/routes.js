import ApprovalEditorScreen from '../screens/approvals/ApprovalEditorScreen';
import AcceptInviteScreen from '../screens/auth/AcceptInviteScreen';
import PasswordResetConfirmScreen from '../screens/auth/PasswordResetConfirmScreen';
import PasswordResetRequestScreen from '../screens/auth/PasswordResetRequestScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import GoalEditorScreen from '../screens/goals/GoalEditorScreen';
import MeetingDetailScreen from '../screens/meetings/MeetingDetailScreen';
import MeetingEditorScreen from '../screens/meetings/MeetingEditorScreen';
import ProposalDetailScreen from '../screens/meetings/ProposalDetailScreen';
import ProposalEditorScreen from '../screens/meetings/ProposalEditorScreen';
import ProposalsScreen from '../screens/meetings/ProposalsScreen';
import SummaryEditorScreen from '../screens/meetings/SummaryEditorScreen';
import InviteEditorScreen from '../screens/members/InviteEditorScreen';
import MemberEditorScreen from '../screens/members/MemberEditorScreen';
import MembersScreen from '../screens/members/MembersScreen';
import ProjectDetailScreen from '../screens/projects/ProjectDetailScreen';
import ProjectEditorScreen from '../screens/projects/ProjectEditorScreen';
import ReleaseEditorScreen from '../screens/releases/ReleaseEditorScreen';
import ChangeEmailScreen from '../screens/settings/ChangeEmailScreen';
import ChangePasswordScreen from '../screens/settings/ChangePasswordScreen';
import ConfirmEmailScreen from '../screens/settings/ConfirmEmailScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import JoinPanelScreen from '../screens/settings/JoinPanelScreen';
import NotificationSettingsScreen from '../screens/settings/NotificationSettingsScreen';
import PanelsScreen from '../screens/settings/PanelsScreen';
import PlanScreen from '../screens/settings/PlanScreen';
import ProfileScreen from '../screens/settings/ProfileScreen';
import UnsentScreen from '../screens/settings/UnsentScreen';
import DeviceCalendarScreen from '../screens/sync/DeviceCalendarScreen';
import AllTicketsScreen from '../screens/tickets/AllTicketsScreen';
import TicketDetailScreen from '../screens/tickets/TicketDetailScreen';
import TicketEditorScreen from '../screens/tickets/TicketEditorScreen';
import WorkspacesScreen from '../screens/workspaces/WorkspacesScreen';
import TabNavigator from './TabNavigator';
import { withAdminGuard } from './withAdminGuard';

// The first entry of each table is its initial route.
export const SIGNED_OUT_ROUTES = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  AcceptInvite: AcceptInviteScreen,
  PasswordResetRequest: PasswordResetRequestScreen,
  PasswordResetConfirm: PasswordResetConfirmScreen,
  Unsent: UnsentScreen,
};

export const SIGNED_IN_ROUTES = {
  Tabs: TabNavigator,
  ProjectDetail: ProjectDetailScreen,
  ProjectEditor: withAdminGuard(ProjectEditorScreen),
  Workspaces: withAdminGuard(WorkspacesScreen),
  TicketDetail: TicketDetailScreen,
  TicketEditor: TicketEditorScreen,
  ApprovalEditor: ApprovalEditorScreen,
  AllTickets: AllTicketsScreen,
  GoalEditor: withAdminGuard(GoalEditorScreen),
  ReleaseEditor: withAdminGuard(ReleaseEditorScreen),
  MeetingDetail: MeetingDetailScreen,
  MeetingEditor: MeetingEditorScreen,
  ProposalDetail: ProposalDetailScreen,
  ProposalEditor: ProposalEditorScreen,
  Proposals: ProposalsScreen,
  SummaryEditor: SummaryEditorScreen,
  DeviceCalendar: DeviceCalendarScreen,
  Profile: ProfileScreen,
  ChangeEmail: ChangeEmailScreen,
  ConfirmEmail: ConfirmEmailScreen,
  ChangePassword: ChangePasswordScreen,
  PasswordResetConfirm: PasswordResetConfirmScreen,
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
