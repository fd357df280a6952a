import type { Clock } from '@/services/clock';
import { ObservableState } from '@/store/ObservableState';

export const clockOffsetMs = new ObservableState(0);

/** The app's clock only. The emulated server keeps the real time. */
export const offsetClock: Clock = { getNowMs: () => Date.now() + clockOffsetMs.getValue() };
