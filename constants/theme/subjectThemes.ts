import type { LucideIcon } from 'lucide-react-native';
import Atom from 'lucide-react-native/icons/atom';
import Brain from 'lucide-react-native/icons/brain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CodeXml from 'lucide-react-native/icons/code-xml';
import Dna from 'lucide-react-native/icons/dna';
import Feather from 'lucide-react-native/icons/feather';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Globe from 'lucide-react-native/icons/globe';
import Landmark from 'lucide-react-native/icons/landmark';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Network from 'lucide-react-native/icons/network';
import Sigma from 'lucide-react-native/icons/sigma';
import Users from 'lucide-react-native/icons/users';

import type { SubjectId } from '@/domain/subjects/subjectIds';

import type { Gradient } from './colors';

type SubjectTheme = {
  icon: LucideIcon;
  /** A fill for chips, bars and rings. `onPrimary` text has 4.5:1 on it. */
  color: string;
  iconGradient: Gradient;
  cardGradient: Gradient;
};

function buildSubjectTheme(
  icon: LucideIcon,
  lightColor: string,
  color: string,
  darkColor: string,
): SubjectTheme {
  return { icon, color, iconGradient: [lightColor, color], cardGradient: [darkColor, color] };
}

export const SUBJECT_THEMES: Record<SubjectId, SubjectTheme> = {
  romanian: buildSubjectTheme(Feather, '#FB7185', '#CE1745', '#7A1233'),
  mathematics: buildSubjectTheme(Sigma, '#60A5FA', '#2563EB', '#1E3A8A'),
  'computer-science': buildSubjectTheme(CodeXml, '#22D3EE', '#0E7490', '#164E63'),
  physics: buildSubjectTheme(Atom, '#818CF8', '#5850EC', '#312E81'),
  chemistry: buildSubjectTheme(FlaskConical, '#FB923C', '#C2410C', '#7C2D12'),
  biology: buildSubjectTheme(Dna, '#4ADE80', '#15803D', '#14532D'),
  history: buildSubjectTheme(Landmark, '#F59E0B', '#A8520A', '#663010'),
  geography: buildSubjectTheme(Globe, '#2DD4BF', '#0F766E', '#134E4A'),
  logic: buildSubjectTheme(Network, '#A78BFA', '#7C3AED', '#4C1D95'),
  psychology: buildSubjectTheme(Brain, '#F472B6', '#C81E68', '#831843'),
  sociology: buildSubjectTheme(Users, '#38BDF8', '#0372AE', '#0C4A6E'),
  philosophy: buildSubjectTheme(Lightbulb, '#E879F9', '#AE20BD', '#701A75'),
  economics: buildSubjectTheme(ChartLine, '#84CC16', '#4D7C0F', '#365314'),
};
