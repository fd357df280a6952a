import { useTranslation } from 'react-i18next';

import { type Entitlement, getExpiryReason } from '@/domain/subscription/entitlement';
import { formatDate } from '@/locales/formatDate';

/** Returns one line on when the subscription renews or ends, or else on what it offers. */
export function useEntitlementText(entitlement: Entitlement | null, isPremium: boolean): string {
  const { t } = useTranslation('subscription');
  if (!entitlement) return t('statuses.free');
  if (!isPremium) return t(`statuses.${getExpiryReason(entitlement)}`);
  const date = formatDate(entitlement.expiresAt, 'dayMonthYear');
  return entitlement.willRenew ? t('statuses.renews', { date }) : t('statuses.ends', { date });
}
