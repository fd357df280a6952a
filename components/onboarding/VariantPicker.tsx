import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import { SPACING } from '@/constants/theme';
import {
  clearVariants,
  getSelectedVariants,
  isGroupRequired,
  selectVariant,
  type SubjectSelection,
} from '@/domain/onboarding/subjectChoices';
import type { VariantGroup } from '@/domain/subjects/syllabusVariants';

type Props = {
  group: VariantGroup;
  selection: SubjectSelection;
  onChange: (selection: SubjectSelection) => void;
};

export function VariantPicker({ group, selection, onChange }: Props): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const selectedVariants = getSelectedVariants(selection, group);
  const role = group.selectionCount === 1 ? 'radio' : 'checkbox';
  const subjectName = t(`common:subjects.${group.subjectId}`);

  return (
    <Card>
      <ListRow
        title={subjectName}
        subtitle={t(`groups.${group.id}`)}
        leading={<SubjectIcon subjectId={group.subjectId} />}
      />
      <View role="group" aria-label={subjectName} style={styles.options}>
        {group.variants.map((variant) => (
          <SelectableRow
            key={variant}
            role={role}
            title={t(`variants.${variant}`)}
            isSelected={selectedVariants.includes(variant)}
            onPress={() => onChange(selectVariant(selection, group, variant))}
          />
        ))}
        {!isGroupRequired(group) && (
          <SelectableRow
            role={role}
            title={t('notSure')}
            subtitle={t('notSureHint')}
            isSelected={selectedVariants.length === 0}
            onPress={() => onChange(clearVariants(selection, group))}
          />
        )}
      </View>
      {group.id === 'mathTrack' && (
        <Notice tone="info" icon={Info} title={t('uncoveredMathTracks')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
});
