import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionButton } from '@/components/exercises/OptionButton';
import { QuestionActions } from '@/components/exercises/QuestionActions';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MAP_LAYERS } from '@/domain/geography/mapLayers';
import {
  getFeature,
  getFeatureLocation,
  listLocationOptions,
  listNameOptions,
} from '@/domain/geography/mapQuestions';
import type { MapFeature, MapScene } from '@/domain/geography/mapTypes';
import type { MapQuestion } from '@/domain/geography/questionTypes';

import { GeographyQuestionFrame, type GeographyQuestionProps } from './GeographyQuestionFrame';
import { MapCard } from './MapCard';
import type { HighlightsById } from './MapDrawing';

type Props = GeographyQuestionProps & {
  question: MapQuestion;
  scene: MapScene;
  onSelectionChange: () => void;
};

export function MapQuestionView({
  question,
  scene,
  onSelectionChange,
  ...frameProps
}: Props): ReactElement {
  const { attemptCount, result, onAnswer } = frameProps;
  const { t } = useTranslation(['geography', 'exercises']);
  const [chosenFeature, setChosenFeature] = useState<MapFeature>();
  const [isListRequested, setIsListRequested] = useState(false);
  const [isHintVisible, setIsHintVisible] = useState(false);

  const target = getFeature(scene, question.featureId);
  const isNameMode = question.mode === 'name';
  const isAnswered = result !== undefined;
  const hasOptions = isNameMode || isListRequested;
  const options = (isNameMode ? listNameOptions : listLocationOptions)(scene, target, attemptCount);

  // Most of Europe's features are too small to recognise on the whole map.
  const isZoomedAtStart = isNameMode && MAP_LAYERS[question.layerId].regionId === 'europe';

  function getPrompt(): string {
    // București is not a county, so asking for a county would rule it out.
    const isCapitalOffered = options.some(
      ({ kind, id }) => kind === 'county' && id === 'bucuresti',
    );
    if (isNameMode && isCapitalOffered) return t('layers.counties.nameWithCapital');
    return t(`layers.${question.layerId}.${question.mode}`, { name: target.name });
  }

  function getHighlights(): HighlightsById {
    const markedFeature = chosenFeature ?? (isNameMode ? target : undefined);
    if (!markedFeature) return {};
    if (!isAnswered) return { [markedFeature.id]: 'selected' };
    return { [markedFeature.id]: 'incorrect', [target.id]: 'correct' };
  }

  function describeLocation(feature: MapFeature): string {
    const { zone, landmarkNames } = getFeatureLocation(scene, feature, options);
    return t('maps.location', { zone: t(`zones.${zone}`), landmarks: landmarkNames.join(', ') });
  }

  function selectFeature(feature: MapFeature): void {
    setChosenFeature(feature);
    setIsHintVisible(false);
    onSelectionChange();
  }

  function submitFeature(feature: MapFeature): void {
    setChosenFeature(feature);
    onAnswer(feature === target, feature.name);
  }

  const actions = (
    <QuestionActions hint={isHintVisible ? t('maps.tapFirst') : undefined}>
      <Button
        variant="secondary"
        label={t('maps.showList')}
        onPress={() => setIsListRequested(true)}
      />
      <Button
        label={t('exercises:check')}
        onPress={() => (chosenFeature ? submitFeature(chosenFeature) : setIsHintVisible(true))}
      />
    </QuestionActions>
  );
  const isMissed = result?.isCorrect === false;
  const explanation = (
    <>
      <AppText variant="label" color="successText">
        {isMissed ? t('maps.correctFeature', { name: target.name }) : target.name}
      </AppText>
      <AppText>{target.description}</AppText>
    </>
  );

  return (
    <GeographyQuestionFrame
      {...frameProps}
      actions={hasOptions ? undefined : actions}
      feedbackTitle={isMissed ? t('maps.missedTitle', { name: result.answerText }) : undefined}
      explanation={explanation}
    >
      <AppText role="heading" variant="heading">
        {getPrompt()}
      </AppText>
      <MapCard
        layerId={question.layerId}
        scene={scene}
        accessibilityLabel={
          isNameMode ? t('maps.markedLocation', { location: describeLocation(target) }) : undefined
        }
        highlightsById={getHighlights()}
        labeledFeatures={isAnswered ? [...new Set([target, chosenFeature ?? target])] : []}
        focusedFeature={isZoomedAtStart ? target : undefined}
        onFeaturePress={hasOptions || isAnswered ? undefined : selectFeature}
      />
      {hasOptions &&
        !isAnswered &&
        options.map((option, index) => (
          <OptionButton
            key={option.id}
            index={index}
            text={isNameMode ? option.name : describeLocation(option)}
            onPress={() => submitFeature(option)}
          />
        ))}
    </GeographyQuestionFrame>
  );
}
