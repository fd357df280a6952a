import { useSubscriptionRefresh } from '@/hooks/subscription/useSubscriptionRefresh';

/** A component of its own, so that its queries do not re-render the navigator. */
export function SubscriptionRefresh(): null {
  useSubscriptionRefresh();
  return null;
}
