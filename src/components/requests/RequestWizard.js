import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinParts } from '../../utils/formatters';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorMessage from '../common/ErrorMessage';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import CategoryStep from './CategoryStep';
import ConfirmationStep from './ConfirmationStep';
import DescriptionStep from './DescriptionStep';
import DiscardRequestSheet from './DiscardRequestSheet';
import StepProgress from './StepProgress';
import { useRequestWizard } from './useRequestWizard';

const STEPS = [
  { name: 'category', Step: CategoryStep, fieldNames: ['category'] },
  { name: 'description', Step: DescriptionStep, fieldNames: ['originalText'] },
  {
    name: 'confirmation',
    Step: ConfirmationStep,
    fieldNames: ['title', 'propertyId'],
  },
];

const RequestWizard = () => {
  const { t } = useTranslation('requests');
  const wizard = useRequestWizard(STEPS);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { stepIndex, isLastStep, request, fieldErrors } = wizard;
  const { name, Step } = STEPS[stepIndex];
  const isFirstStep = stepIndex === 0;

  const subtitle = joinParts(
    t('wizard.step', { number: stepIndex + 1, total: STEPS.length }),
    !isFirstStep && t(`common:category.${request.category}`),
  );
  // The last step scrolls, so an invalid field can be off screen.
  const validationText =
    isLastStep &&
    Object.keys(fieldErrors).length > 0 &&
    t('wizard.checkFields');
  const discardAction = wizard.hasContent && {
    icon: 'trash-can-outline',
    label: t('wizard.discardDraft'),
    onPress: () => setIsConfirmingDiscard(true),
  };
  const footer = !isFirstStep && (
    <>
      <ErrorMessage text={wizard.submitErrorText ?? validationText} />
      <Button
        label={isLastStep ? t('wizard.submit') : t('common:actions.continue')}
        icon={isLastStep ? 'send' : undefined}
        onPress={wizard.completeStep}
      />
    </>
  );

  return (
    <Screen
      title={t('newRequest')}
      subtitle={subtitle}
      backType={isFirstStep ? 'close' : 'back'}
      actions={[discardAction]}
      footer={footer}
    >
      <ScrollContent key={name}>
        <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
        <AppText role="heading" variant="screenTitle" weight="extraBold">
          {t(`wizard.${name}.heading`)}
        </AppText>
        <Step
          request={request}
          fieldErrors={fieldErrors}
          onChange={wizard.changeDraft}
        />
      </ScrollContent>
      {isConfirmingDiscard && (
        <DiscardRequestSheet
          onConfirm={wizard.discardDraft}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Screen>
  );
};

export default RequestWizard;
