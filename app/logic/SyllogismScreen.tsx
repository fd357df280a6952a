import ListChecks from 'lucide-react-native/icons/list-checks';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { RuleList } from '@/components/logic/RuleList';
import { SyllogismDiagram } from '@/components/logic/SyllogismDiagram';
import { SyllogismLineRow } from '@/components/logic/SyllogismLineRow';
import { ValidMoodList } from '@/components/logic/ValidMoodList';
import { VerdictNotice } from '@/components/logic/VerdictNotice';
import { VocabularyForm } from '@/components/logic/VocabularyForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Sheet } from '@/components/ui/Sheet';
import { GRADIENTS, SPACING } from '@/constants/theme';
import { parsePropositionOrDefault } from '@/domain/logic/parseProposition';
import { listMissingWords } from '@/domain/logic/sentence';
import {
  buildSyllogism,
  FIGURES,
  formatSyllogismForm,
  replaceLineType,
  SYLLOGISM_LINES,
  type SyllogismForm,
} from '@/domain/logic/syllogism';

export function SyllogismScreen({
  navigation,
  route,
}: StackScreenProps<'Syllogism'>): ReactElement {
  const { t } = useTranslation(['logic', 'common']);
  const conclusion = parsePropositionOrDefault(route.params?.conclusion);
  const [form, setForm] = useState<SyllogismForm>({
    figure: 1,
    mood: `AA${conclusion.proposition.type}`,
  });
  const [vocabulary, setVocabulary] = useState(conclusion.vocabulary);
  const [visibleSheet, setVisibleSheet] = useState<'rules' | 'moods' | 'terms'>();
  const syllogism = buildSyllogism(form);
  const closeSheet = (): void => setVisibleSheet(undefined);

  const figureOptions = FIGURES.map((figure) => {
    const figureName = t('syllogism.figure', { figure });
    return {
      value: figure,
      label: figure === form.figure ? figureName : String(figure),
      accessibilityLabel: figureName,
    };
  });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('syllogism.title')}
          subtitle={t('common:subjects.logic')}
          onBack={navigation.goBack}
        />
      }
      footer={
        <Button
          variant="secondary"
          label={t('syllogism.showRules')}
          onPress={() => setVisibleSheet('rules')}
        />
      }
    >
      <SegmentedControl
        accessibilityLabel={t('syllogism.figures')}
        options={figureOptions}
        selectedValue={form.figure}
        onSelect={(figure) => setForm({ ...form, figure })}
      />
      <Card style={styles.lines}>
        {SYLLOGISM_LINES.map((line) => (
          <SyllogismLineRow
            key={line}
            line={line}
            proposition={syllogism[line]}
            vocabulary={vocabulary}
            onTypeChange={(type) => setForm(replaceLineType(form, line, type))}
          />
        ))}
      </Card>
      <View aria-live="polite">
        <VerdictNotice form={form} />
      </View>
      <SyllogismDiagram key={formatSyllogismForm(form)} syllogism={syllogism} />
      <Card>
        <ListRow
          title={t('syllogism.ownTerms')}
          subtitle={t('syllogism.ownTermsHint')}
          leading={<IconTile icon={PencilLine} />}
          onPress={() => setVisibleSheet('terms')}
        />
        <ListRow
          title={t('syllogism.validMoods')}
          subtitle={t('syllogism.validMoodsHint')}
          leading={<IconTile icon={ListChecks} gradient={GRADIENTS.green} />}
          onPress={() => setVisibleSheet('moods')}
        />
      </Card>

      <Sheet
        isVisible={visibleSheet === 'rules'}
        title={t('syllogism.rulesTitle', { notation: formatSyllogismForm(form) })}
        onClose={closeSheet}
      >
        <RuleList form={form} />
      </Sheet>
      <Sheet
        isVisible={visibleSheet === 'moods'}
        title={t('syllogism.validMoods')}
        onClose={closeSheet}
      >
        <ValidMoodList
          selectedForm={form}
          onSelect={(selectedForm) => {
            setForm(selectedForm);
            closeSheet();
          }}
        />
      </Sheet>
      <Sheet
        isVisible={visibleSheet === 'terms'}
        title={t('syllogism.ownTerms')}
        onClose={closeSheet}
        footer={<Button label={t('vocabulary.done')} onPress={closeSheet} />}
      >
        <VocabularyForm
          requests={listMissingWords(Object.values(syllogism), {})}
          vocabulary={vocabulary}
          onChange={setVocabulary}
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 0, paddingVertical: SPACING.sm },
});
