import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { Sheet } from '@/components/ui/Sheet';
import { createStyleHook, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import {
  formatFormula,
  type Proposition,
  PROPOSITION_TYPES,
  type PropositionType,
} from '@/domain/logic/proposition';
import { formatSentence, type Vocabulary } from '@/domain/logic/sentence';
import type { SyllogismLine } from '@/domain/logic/syllogism';

import { LINE_COLORS } from './lineColors';

type Props = {
  line: SyllogismLine;
  proposition: Proposition;
  vocabulary: Vocabulary;
  onTypeChange: (type: PropositionType) => void;
};

export function SyllogismLineRow({
  line,
  proposition,
  vocabulary,
  onTypeChange,
}: Props): ReactElement {
  const { t } = useTranslation('logic');
  const styles = useStyles();
  const { colors } = useTheme();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const lineName = t(`syllogism.lines.${line}`);
  const sentence = formatSentence(proposition, vocabulary);

  return (
    <>
      <Touchable
        aria-label={`${lineName}: ${formatFormula(proposition)}, ${sentence}`}
        onPress={() => setIsPickerVisible(true)}
        style={styles.row}
      >
        <View style={[styles.dot, { backgroundColor: colors[LINE_COLORS[line]] }]} />
        <AppText variant={line === 'conclusion' ? 'label' : 'body'} style={styles.sentence}>
          {line === 'conclusion' ? t('syllogism.therefore', { sentence }) : sentence}
        </AppText>
        <View style={styles.pill}>
          <AppText variant="label">{formatFormula(proposition)}</AppText>
          <Icon icon={ChevronDown} size={16} />
        </View>
      </Touchable>
      <Sheet isVisible={isPickerVisible} title={lineName} onClose={() => setIsPickerVisible(false)}>
        {PROPOSITION_TYPES.map((type) => (
          <SelectableRow
            key={type}
            role="radio"
            title={`${formatFormula({ ...proposition, type })} · ${formatSentence({ ...proposition, type }, vocabulary)}`}
            subtitle={t(`types.${type}`)}
            isSelected={type === proposition.type}
            onPress={() => {
              setIsPickerVisible(false);
              onTypeChange(type);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
  sentence: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    minWidth: 84,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderColor: colors.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
}));
