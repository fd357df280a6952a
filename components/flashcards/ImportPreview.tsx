import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SummaryCard } from '@/components/ui/SummaryCard';
import type { AnkiPackage } from '@/domain/anki/ankiTypes';
import { isValidPackTitle } from '@/domain/flashcards/textValidation';

import { CardPreview } from './CardPreview';
import { PackTitleField } from './PackTitleField';
import { SkippedNotesNotice } from './SkippedNotesNotice';

const PREVIEW_CARD_COUNT = 3;

type Props = {
  header: ReactNode;
  ankiPackage: AnkiPackage;
  hasSaveFailed?: boolean;
  /** Receives `ankiPackage` with the title that the student chose. */
  onSave: (ankiPackage: AnkiPackage) => void;
};

export function ImportPreview({ header, ankiPackage, hasSaveFailed, onSave }: Props): ReactElement {
  const { t } = useTranslation(['ankiImport', 'common']);
  const [title, setTitle] = useState(ankiPackage.title);
  const cards = t('common:cardCount', { count: ankiPackage.cards.length });

  const saveButton = (
    <Button
      label={t('preview.save', { cards })}
      isDisabled={!isValidPackTitle(title)}
      onPress={() => onSave({ ...ankiPackage, title: title.trim() })}
    />
  );

  return (
    <Screen header={header} footer={saveButton}>
      {hasSaveFailed ? (
        <Notice
          tone="error"
          icon={CircleAlert}
          title={t('saveFailure.title')}
          message={t('saveFailure.message')}
        />
      ) : (
        <SummaryCard>
          <View>
            <AppText color="onPrimaryMuted">{t('preview.title')}</AppText>
            <AppText role="heading" variant="title" color="onPrimary">
              {cards}
            </AppText>
          </View>
        </SummaryCard>
      )}
      <SkippedNotesNotice ankiPackage={ankiPackage} />
      <PackTitleField isErrorVisible value={title} onChangeText={setTitle} />
      <SectionHeader title={t('preview.firstCards')} />
      {ankiPackage.cards.slice(0, PREVIEW_CARD_COUNT).map((card, index) => (
        <CardPreview key={index} {...card} textFormat="plain" />
      ))}
    </Screen>
  );
}
