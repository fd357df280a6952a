import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { GradientView } from '@/components/ui/GradientView';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { createStyleHook } from '@/components/ui/theme';
import { GRADIENTS, MAX_CHROME_FONT_SCALE, RADII, SPACING } from '@/constants/theme';

const BENEFIT_IDS = ['correction', 'handwriting', 'tutor', 'generation'] as const;

type Props = { title: string; priceText?: string; caption: string };

export function PlanCard({ title, priceText, caption }: Props): ReactElement {
  const { t } = useTranslation('subscription');
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <GradientView gradient={GRADIENTS.summary} style={styles.header}>
        <View style={styles.crownDisc}>
          <Icon icon={Crown} color="accent" size={32} />
        </View>
        <AppText role="heading" variant="heading" color="onPrimary" align="center">
          {title}
        </AppText>
        {priceText !== undefined && (
          <AppText
            variant="display"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {priceText}
          </AppText>
        )}
        <AppText color="onPrimaryMuted" align="center">
          {caption}
        </AppText>
      </GradientView>
      <View style={styles.benefits}>
        {BENEFIT_IDS.map((id) => (
          <ListRow
            key={id}
            title={t(`benefits.${id}.title`)}
            subtitle={t(`benefits.${id}.description`)}
            leading={
              <View style={styles.checkDisc}>
                <Icon icon={Check} color="successText" size={16} strokeWidth={3} />
              </View>
            }
          />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: 0, padding: 0, borderRadius: RADII.sheet, overflow: 'hidden' },
  header: { alignItems: 'center', padding: SPACING.xl },
  crownDisc: {
    marginBottom: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: colors.onPrimaryOverlay,
  },
  benefits: { gap: SPACING.md, padding: SPACING.lg },
  checkDisc: { padding: 6, borderRadius: RADII.pill, backgroundColor: colors.successContainer },
}));
