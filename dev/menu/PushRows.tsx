import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { REMINDER_TYPES } from '@/domain/reminders/reminderSettings';
import type { PushPermission } from '@/services/pushNotifications/pushNotifications';

import { fakePush } from '../fakePush';
import { ChoiceRow } from './ChoiceRow';

const PERMISSION_OPTIONS: { value: PushPermission; label: string }[] = [
  { value: 'undetermined', label: 'Not requested' },
  { value: 'granted', label: 'Granted' },
  { value: 'denied', label: 'Denied' },
  { value: 'unsupported', label: 'Unsupported' },
];

export function PushRows(): ReactElement {
  return (
    <>
      <ChoiceRow
        title="Notification permission"
        state={fakePush.permission}
        options={PERMISSION_OPTIONS}
      />
      {REMINDER_TYPES.map((type) => (
        <Button
          key={type}
          variant="secondary"
          size="compact"
          label={`Tap the ${type} reminder`}
          onPress={() => fakePush.emitMessage({ type })}
        />
      ))}
    </>
  );
}
