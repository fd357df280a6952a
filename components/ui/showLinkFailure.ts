import { i18n } from '@/locales/i18n';

import { showToast } from './toast';

export function showLinkFailure(): void {
  showToast({ tone: 'error', message: i18n.t('linkFailure') });
}
