import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Grid } from '@/components/ui/Grid';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SelectableRow } from '@/components/ui/SelectableRow';
import { SubjectIcon } from '@/components/ui/SubjectIcon';
import {
  PROFILE_PRESETS,
  type SubjectSelection,
  toggleSubject,
} from '@/domain/onboarding/subjectChoices';
import { SUBJECT_OUTLINES } from '@/generated/content';

type Props = { selection: SubjectSelection; onChange: (selection: SubjectSelection) => void };

export function SubjectPicker({ selection, onChange }: Props): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [presetId, setPresetId] = useState<string>();

  function applyPreset(selectedPresetId: string): void {
    setPresetId(selectedPresetId);
    onChange(PROFILE_PRESETS.find(({ id }) => id === selectedPresetId) ?? selection);
  }

  return (
    <>
      <SectionHeader title={t('presetsTitle')} />
      <ChipGroup
        layout="wrap"
        accessibilityLabel={t('presetsTitle')}
        options={PROFILE_PRESETS.map(({ id }) => ({ value: id, label: t(`presets.${id}`) }))}
        selectedValue={presetId}
        onSelect={applyPreset}
      />
      {presetId !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {t('presetHint')}
        </AppText>
      )}
      <SectionHeader title={t('subjectsTitle')} />
      <Grid>
        {SUBJECT_OUTLINES.map(({ id, isBundled }) => (
          <SelectableRow
            key={id}
            role="checkbox"
            title={t(`common:subjects.${id}`)}
            subtitle={isBundled ? undefined : t('needsDownload')}
            leading={<SubjectIcon subjectId={id} size={40} />}
            isSelected={selection.subjectIds.includes(id)}
            onPress={() => onChange(toggleSubject(selection, id))}
          />
        ))}
      </Grid>
    </>
  );
}
