import { canManagePanel } from '@kwitek/common';
import NotFoundState from '../components/ui/NotFoundState';
import Screen from '../components/ui/Screen';
import ScreenHeader from '../components/ui/ScreenHeader';
import { useMembership } from '../hooks/useMembership';

/** Replaces `AdminScreen` if the user loses the admin role while it is open. */
export function withAdminGuard(AdminScreen) {
  return function GuardedScreen(screenProps) {
    const membership = useMembership();
    if (canManagePanel(membership)) return <AdminScreen {...screenProps} />;

    return (
      <Screen header={<ScreenHeader />}>
        <NotFoundState />
      </Screen>
    );
  };
}
