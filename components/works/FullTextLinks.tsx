import ExternalLink from 'lucide-react-native/icons/external-link';
import Library from 'lucide-react-native/icons/library';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Touchable } from '@/components/ui/Touchable';
import { GRADIENTS } from '@/constants/theme';
import type { WorkOutline } from '@/domain/works/workSchema';

type Props = { work: WorkOutline; onOpenUrl: (url: string) => void };

/** The links to a work's full text or, without any, where to find it. */
export function FullTextLinks({ work, onOpenUrl }: Props): ReactElement {
  const { t } = useTranslation('works');

  if (work.fullTextLinks.length === 0) {
    const message = t(work.isPublicDomain ? 'fullText.noLink' : 'fullText.protected');
    return (
      <Notice tone="info" icon={Library} title={t('fullText.whereToFind')} message={message} />
    );
  }

  return (
    <Card>
      {work.fullTextLinks.map(({ label, url }) => (
        <Touchable key={url} role="link" onPress={() => onOpenUrl(url)}>
          <ListRow
            title={label}
            subtitle={t('fullText.source', { hostname: new URL(url).hostname })}
            leading={<IconTile icon={Library} gradient={GRADIENTS.blue} />}
            trailing={<Icon icon={ExternalLink} color="textSecondary" size={18} />}
          />
        </Touchable>
      ))}
    </Card>
  );
}
