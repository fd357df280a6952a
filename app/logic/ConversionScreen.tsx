import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Contrast from 'lucide-react-native/icons/contrast';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { StackScreenProps } from '@/app/navigation/routeTypes';
import { InferenceChain } from '@/components/logic/InferenceChain';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateView } from '@/components/ui/StateView';
import { TextField } from '@/components/ui/TextField';
import { applyOperations, type Operation } from '@/domain/logic/immediateInference';
import { parseProposition } from '@/domain/logic/parseProposition';

const EXAMPLE_SENTENCE = 'Unii elevi sunt sportivi';
/** Keeps the previous step in view above an appended one. */
const STEP_SCROLL_MARGIN = 180;

const NAMED_CHAINS = [
  { name: 'obverseOfConverse', operations: ['conversion', 'obversion'] },
  { name: 'converseOfObverse', operations: ['obversion', 'conversion'] },
  { name: 'contrapositive', operations: ['obversion', 'conversion', 'obversion'] },
] as const;

export function ConversionScreen({
  navigation,
  route,
}: StackScreenProps<'Conversion'>): ReactElement {
  const { t } = useTranslation(['logic', 'common']);
  const [text, setText] = useState(route.params?.sentence ?? '');
  const [operations, setOperations] = useState<readonly Operation[]>([]);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const appendedStepIndexRef = useRef<number>(undefined);
  const result = parseProposition(text);
  const steps = result.status === 'parsed' ? applyOperations(result.proposition, operations) : [];
  const canContinue = text.trim() !== '' && steps.every((step) => step.result);
  const isTooLong = result.status === 'failed' && result.reason === 'tooLong';

  function submitOperations(nextOperations: readonly Operation[]): void {
    Keyboard.dismiss();
    if (result.status === 'failed') {
      navigation.push('SentenceBuilder', { unparsedSentence: text });
    } else {
      setOperations(nextOperations);
    }
  }

  function appendOperation(operation: Operation): void {
    appendedStepIndexRef.current = operations.length;
    submitOperations([...operations, operation]);
  }

  function scrollToAppendedStep(stepIndex: number, top: number): void {
    if (stepIndex !== appendedStepIndexRef.current) return;
    appendedStepIndexRef.current = undefined;
    scrollViewRef.current?.scrollTo({ y: top - STEP_SCROLL_MARGIN });
  }

  const undoButton = (
    <IconButton
      icon={Undo2}
      accessibilityLabel={t('inference.undo')}
      isDisabled={steps.length === 0}
      onPress={() => setOperations(operations.slice(0, steps.length - 1))}
    />
  );

  return (
    <Screen
      scrollViewProps={{ ref: scrollViewRef }}
      header={
        <ScreenHeader
          title={t('inference.title')}
          subtitle={t('common:subjects.logic')}
          onBack={navigation.goBack}
          trailing={undoButton}
        />
      }
      footer={
        <ButtonRow>
          <Button
            size="compact"
            icon={ArrowLeftRight}
            label={t('inference.conversion')}
            isDisabled={!canContinue}
            onPress={() => appendOperation('conversion')}
          />
          <Button
            size="compact"
            icon={Contrast}
            label={t('inference.obversion')}
            isDisabled={!canContinue}
            onPress={() => appendOperation('obversion')}
          />
        </ButtonRow>
      }
    >
      <TextField
        label={t('inference.inputLabel')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submitOperations(operations)}
        autoCorrect={false}
        returnKeyType="done"
        errorText={isTooLong ? t('parseFailures.tooLong') : undefined}
      />
      {result.status === 'parsed' ? (
        <>
          <ChipGroup
            accessibilityLabel={t('inference.chainsLabel')}
            options={NAMED_CHAINS.map(({ name }) => ({
              value: name,
              label: t(`inference.chains.${name}`),
            }))}
            selectedValue={
              NAMED_CHAINS.find((chain) => chain.operations.join() === operations.join())?.name
            }
            onSelect={(name) =>
              submitOperations(NAMED_CHAINS.find((chain) => chain.name === name)?.operations ?? [])
            }
          />
          <InferenceChain
            key={JSON.stringify(result.vocabulary)}
            source={result}
            steps={steps}
            onStepLayout={scrollToAppendedStep}
          />
        </>
      ) : (
        <StateView
          icon={ArrowLeftRight}
          title={t('inference.emptyTitle')}
          message={t('inference.emptyMessage')}
          action={{
            variant: 'secondary',
            label: t('inference.tryExample'),
            onPress: () => setText(EXAMPLE_SENTENCE),
          }}
        />
      )}
    </Screen>
  );
}
