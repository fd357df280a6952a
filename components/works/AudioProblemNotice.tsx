import CircleAlert from 'lucide-react-native/icons/circle-alert';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

const PROBLEM_APPEARANCES = {
  offline: { tone: 'info', icon: WifiOff },
  noVoice: { tone: 'warning', icon: VolumeX },
  failed: { tone: 'error', icon: CircleAlert },
} as const;

type Props = { problem: keyof typeof PROBLEM_APPEARANCES };

export function AudioProblemNotice({ problem }: Props): ReactElement {
  const { t } = useTranslation('works');

  return (
    <Notice
      {...PROBLEM_APPEARANCES[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
    />
  );
}
