import type { LucideIcon } from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/components/ui/theme';
import { RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import {
  type CalloutKind,
  type CalloutNode,
  type InlineNode,
  isCalloutKind,
} from '@/domain/markdown/markdownTypes';

import { Paragraph } from './Paragraph';

const APPEARANCES: Record<CalloutKind, { tone: Tone; icon: LucideIcon }> = {
  DEFINITION: { tone: 'info', icon: Bookmark },
  EXAMPLE: { tone: 'primary', icon: Lightbulb },
  WARNING: { tone: 'warning', icon: TriangleAlert },
  TIP: { tone: 'success', icon: Sparkles },
  SOURCE: { tone: 'neutral', icon: ScrollText },
};

type Props = { callout: CalloutNode; children: ReactNode };

export function Callout({ callout, children }: Props): ReactElement {
  const { t } = useTranslation('markdown');
  const { colors } = useTheme();
  const kind = isCalloutKind(callout.kind) ? callout.kind : 'TIP';
  const { tone, icon } = APPEARANCES[kind];
  const { text: textColor, container: containerColor } = TONES[tone];

  const label = t(`callouts.${kind}`);
  const headerNodes: InlineNode[] = [
    { type: 'text', text: callout.title.length > 0 ? `${label} · ` : label },
    ...callout.title,
  ];

  return (
    <View style={[styles.callout, { backgroundColor: colors[containerColor] }]}>
      <View style={styles.header}>
        <Icon icon={icon} color={textColor} size={18} />
        <View style={styles.title}>
          <Paragraph nodes={headerNodes} variant="label" color={textColor} align="left" />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { gap: SPACING.sm, padding: SPACING.lg, borderRadius: RADII.medium },
  header: { flexDirection: 'row', gap: SPACING.sm },
  title: { flex: 1 },
});
