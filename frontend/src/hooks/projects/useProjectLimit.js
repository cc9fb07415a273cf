import { canManagePanel } from '@kwitek/common';
import { useEffect } from 'react';
import { useGetPanelQuery } from '../../api/panel.api';
import { useAccount } from '../useAccount';

/** Returns the plan's number of active projects, or Infinity if it is unlimited or unknown. */
export function useProjectLimit() {
  const account = useAccount();
  const canManage = canManagePanel(account.membership);
  // The limit changes only with the plan, which every refetch of the account reports.
  const { data: panel, refetch } = useGetPanelQuery(undefined, { skip: !canManage, isShown: false });
  const isPlanOutdated = canManage && panel !== undefined && panel.plan !== account.panel.plan;

  useEffect(() => {
    if (isPlanOutdated) refetch();
  }, [isPlanOutdated, refetch]);

  return panel?.limits?.activeProjects ?? Infinity;
}
