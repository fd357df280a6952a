import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Blend from 'lucide-react-native/icons/blend';
import Blocks from 'lucide-react-native/icons/blocks';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Library from 'lucide-react-native/icons/library';
import MapIcon from 'lucide-react-native/icons/map';
import SquareX from 'lucide-react-native/icons/square-x';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabScreenProps } from '@/app/navigation/routeTypes';
import { RevisionLink } from '@/app/revision/RevisionLink';
import { Grid } from '@/components/ui/Grid';
import { IconTile } from '@/components/ui/IconTile';
import { LinkCard } from '@/components/ui/LinkCard';
import { SUBJECT_THEMES } from '@/constants/theme/subjectThemes';
import type { SubjectId } from '@/domain/subjects/subjectIds';

type Navigation = TabScreenProps<'Subjects'>['navigation'];

type SubjectTool = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  openTool: (navigation: Navigation) => void;
};

/** A row names its own namespace: `t('maps.title', { ns: 'geography' })`. */
const TOOLS_BY_SUBJECT: Partial<Record<SubjectId, (t: TFunction) => SubjectTool[]>> = {
  romanian: (t) => [
    {
      icon: Library,
      title: t('title', { ns: 'works' }),
      subtitle: t('subtitle', { ns: 'works' }),
      openTool: (navigation) => navigation.navigate('Works'),
    },
    {
      icon: Trophy,
      title: t('title', { ns: 'competition' }),
      subtitle: t('subtitle', { ns: 'competition' }),
      openTool: (navigation) => navigation.navigate('Competition'),
    },
  ],
  logic: (t) => [
    {
      icon: Blend,
      title: t('syllogism.title', { ns: 'logic' }),
      subtitle: t('syllogism.subtitle', { ns: 'logic' }),
      openTool: (navigation) => navigation.navigate('Syllogism'),
    },
    {
      icon: ArrowLeftRight,
      title: t('inference.title', { ns: 'logic' }),
      subtitle: t('inference.subtitle', { ns: 'logic' }),
      openTool: (navigation) => navigation.navigate('Conversion'),
    },
    {
      icon: SquareX,
      title: t('square.title', { ns: 'logic' }),
      subtitle: t('square.subtitle', { ns: 'logic' }),
      openTool: (navigation) => navigation.navigate('Opposition'),
    },
    {
      icon: Blocks,
      title: t('builder.title', { ns: 'logic' }),
      subtitle: t('builder.subtitle', { ns: 'logic' }),
      openTool: (navigation) => navigation.navigate('SentenceBuilder'),
    },
  ],
  geography: (t) => [
    {
      icon: MapIcon,
      title: t('maps.title', { ns: 'geography' }),
      subtitle: t('maps.subtitle', { ns: 'geography' }),
      openTool: (navigation) => navigation.navigate('Maps'),
    },
    {
      icon: CloudSunRain,
      title: t('climograms.title', { ns: 'geography' }),
      subtitle: t('climograms.subtitle', { ns: 'geography' }),
      openTool: (navigation) => navigation.navigate('Climograms'),
    },
    {
      icon: Sunrise,
      title: t('dailyTest.title', { ns: 'geography' }),
      subtitle: t('dailyTest.subtitle', { ns: 'geography' }),
      openTool: (navigation) => navigation.navigate('DailyTest'),
    },
  ],
};

/** The tiles that open a subject's interactive tools and its revision. */
export function SubjectTools({ subjectId }: { subjectId: SubjectId }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<Navigation>();
  const tools = TOOLS_BY_SUBJECT[subjectId]?.(t) ?? [];

  return (
    <Grid isLastRowFilled>
      {tools.map(({ icon, title, subtitle, openTool }) => (
        <LinkCard
          key={title}
          title={title}
          subtitle={subtitle}
          leading={<IconTile icon={icon} gradient={SUBJECT_THEMES[subjectId].iconGradient} />}
          onPress={() => openTool(navigation)}
        />
      ))}
      <RevisionLink scopeId={subjectId} />
    </Grid>
  );
}
