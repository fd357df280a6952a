import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/theme';

const QUESTION_IDS = ['free', 'renewal', 'grading', 'devices'] as const;

export function PaywallQuestions(): ReactElement[] {
  const { t } = useTranslation('subscription');
  return QUESTION_IDS.map((id) => (
    <Card key={id} style={styles.card}>
      <AppText role="heading" variant="label">
        {t(`questions.${id}.question`)}
      </AppText>
      <AppText color="textSecondary">{t(`questions.${id}.answer`)}</AppText>
    </Card>
  ));
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
