import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import type { SimulationTrack } from '@/domain/simulations/paper';

type Props = { passage: string; track: SimulationTrack; appearance: 'icon' | 'card' };

/** Opens a reading text or a problem's statement in a sheet. */
export function PassageButton({ passage, track, appearance }: Props): ReactElement {
  const { t } = useTranslation('simulations');
  const [isOpen, setIsOpen] = useState(false);
  const label = t(track === 'ro' ? 'runner.readPassage' : 'runner.readStatement');
  const title = t(track === 'ro' ? 'runner.passage' : 'runner.statement');

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <View>
      {appearance === 'icon' ? (
        <IconButton icon={BookOpen} accessibilityLabel={label} onPress={openSheet} />
      ) : (
        <LinkCard
          title={label}
          subtitle={t('runner.passageHint')}
          leading={<IconTile icon={BookOpen} />}
          onPress={openSheet}
        />
      )}
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <Markdown source={passage} />
      </Sheet>
    </View>
  );
}
