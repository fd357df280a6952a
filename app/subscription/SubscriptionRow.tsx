import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEntitlementText } from '@/components/subscription/useEntitlementText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { GRADIENTS } from '@/constants/theme';
import { useEntitlement } from '@/hooks/subscription/useEntitlement';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation('subscription');
  const navigation = useNavigation();
  const { entitlement, isPremium } = useEntitlement();
  const subtitle = useEntitlementText(entitlement, isPremium);

  return (
    <Card onPress={() => navigation.navigate('Paywall')}>
      <ListRow
        title={isPremium ? t('activeTitle') : t('planName')}
        subtitle={subtitle}
        leading={<IconTile icon={Crown} gradient={GRADIENTS.amber} />}
        hasChevron
      />
    </Card>
  );
}
