import { Share } from 'react-native';

import type { ShareOutcome } from './shareOutcome';

/** Opens the share sheet. Android reports no cancellation, so it always resolves to `shared`. */
export async function shareText(text: string): Promise<ShareOutcome> {
  const { action } = await Share.share({ message: text });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
}
