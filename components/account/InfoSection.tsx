import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

type Props = { icon: LucideIcon; title: string; body: string };

export function InfoSection({ icon, title, body }: Props): ReactElement {
  return (
    <Card>
      <ListRow title={title} leading={<IconTile icon={icon} size={40} />} />
      <AppText>{body}</AppText>
    </Card>
  );
}
