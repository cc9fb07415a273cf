import { formatAmount } from '@kwitek/common';
import { useTranslation } from 'react-i18next';

/** Returns `formatApprovalAmount(approval)`, which returns null for an approval without an amount. */
export function useAmountFormat() {
  const { i18n } = useTranslation();
  return (approval) => approval.currency && formatAmount(approval, i18n.language);
}
