import { canManagePanel } from '@kwitek/common';
import { useGetPanelQuery } from '../../api/panel.api';
import { useMembership } from '../useMembership';

/** Returns the plan's number of active projects, or Infinity if it is unlimited or unknown. */
export function useProjectLimit() {
  const membership = useMembership();
  const { data: panel } = useGetPanelQuery(undefined, { skip: !canManagePanel(membership) });
  return panel?.limits?.activeProjects ?? Infinity;
}
