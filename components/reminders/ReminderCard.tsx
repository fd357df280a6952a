import Layers from 'lucide-react-native/icons/layers';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { GRADIENTS } from '@/constants/theme';
import type { ReminderType } from '@/domain/reminders/reminderSettings';
import { COMPETITION_TRIGGER, DAILY_TEST_TRIGGER } from '@/domain/reminders/reminderTriggers';

import { formatHour } from './formatHour';
import { HourStepper } from './HourStepper';

const ICON_TILES = {
  dueCards: { icon: Layers, gradient: GRADIENTS.violet },
  dailyTest: { icon: Sunrise, gradient: GRADIENTS.amber },
  competition: { icon: Trophy, gradient: GRADIENTS.rose },
};

type Props = {
  type: ReminderType;
  isOn: boolean;
  dueCardsHour: number;
  onToggle: (isOn: boolean) => void;
  onDueCardsHourChange: (hour: number) => void;
};

export function ReminderCard({
  type,
  isOn,
  dueCardsHour,
  onToggle,
  onDueCardsHourChange,
}: Props): ReactElement {
  const { t } = useTranslation('reminders');
  const hoursByType = {
    dueCards: dueCardsHour,
    dailyTest: DAILY_TEST_TRIGGER.hour,
    competition: COMPETITION_TRIGGER.hour,
  };

  return (
    <Card>
      <SwitchRow
        title={t(`types.${type}.title`)}
        subtitle={t(`types.${type}.subtitle`, { time: formatHour(hoursByType[type]) })}
        leading={<IconTile {...ICON_TILES[type]} />}
        isOn={isOn}
        onChange={onToggle}
      />
      {type === 'dueCards' && isOn && (
        <HourStepper hour={dueCardsHour} onChange={onDueCardsHourChange} />
      )}
    </Card>
  );
}
