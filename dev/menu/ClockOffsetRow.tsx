import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { clockOffsetMs } from '../offsetClock';
import { ChoiceRow } from './ChoiceRow';

const OFFSET_OPTIONS = [
  { value: -millisecondsInHour, label: '-1 h' },
  { value: 0, label: 'None' },
  { value: 5 * millisecondsInMinute, label: '+5 min' },
  { value: 3 * millisecondsInHour, label: '+3 h' },
  ...[1, 4, 11, 30].map((dayCount) => ({
    value: dayCount * millisecondsInDay,
    label: `+${dayCount} d`,
  })),
];

export function ClockOffsetRow(): ReactElement {
  return <ChoiceRow title="Clock offset" state={clockOffsetMs} options={OFFSET_OPTIONS} />;
}
