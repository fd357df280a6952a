import type { LucideIcon } from 'lucide-react-native';
import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, RADII, SPACING, type Tone, TONES } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useTheme } from './theme';

const ON_GRADIENT_TONE = { text: 'onPrimary', container: 'onPrimaryOverlay' } as const;

/** Inside a header, a badge limits enlarged text, which would take the width of the title. */
export const IsInsideHeaderContext = createContext(false);

type Props = { label: string; tone?: Tone | 'onGradient'; icon?: LucideIcon };

export function Badge({ label, tone = 'primary', icon }: Props): ReactElement {
  const { colors } = useTheme();
  const isInsideHeader = useContext(IsInsideHeaderContext);
  const { text, container } = tone === 'onGradient' ? ON_GRADIENT_TONE : TONES[tone];

  // The outer row keeps the pill at its content's width inside a stretching column.
  return (
    <View style={styles.row}>
      <View style={[styles.pill, { backgroundColor: colors[container] }]}>
        {icon && <Icon icon={icon} color={text} size={14} />}
        <AppText
          variant="captionStrong"
          color={text}
          maxFontSizeMultiplier={isInsideHeader ? MAX_CHROME_FONT_SCALE : undefined}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.medium,
  },
  label: { flexShrink: 1 },
});
