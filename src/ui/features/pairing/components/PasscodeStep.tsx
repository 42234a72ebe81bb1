import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';

import type { PairForm } from '../hooks/usePairForm';
import { PasscodeEntry } from './PasscodeEntry';

interface PasscodeStepProps {
  form: PairForm;
  /** The pairing still holds, so a typed address needs no passcode. */
  isResuming: boolean;
}

/** Asks for a passcode only where a display is showing one. */
export function PasscodeStep({ form, isResuming }: PasscodeStepProps): ReactElement | null {
  const { t } = useTranslation();
  const [wantsAnotherDisplay, setWantsAnotherDisplay] = useState(false);
  const { chosenDisplay, displays, addressText, target } = form;
  const candidates = chosenDisplay ? [chosenDisplay] : displays;

  const isEveryCandidateInUse = candidates.length > 0 && candidates.every(({ isInUse }) => isInUse);
  if (addressText === null && isEveryCandidateInUse) {
    return null;
  }
  if (!isResuming || chosenDisplay || wantsAnotherDisplay) {
    return <PasscodeEntry form={form} />;
  }
  return (
    target && (
      <>
        <BusyText message={t('pair.connectingTo', { name: target.name })} />
        <Button
          variant="link"
          label={t('pair.pairAnother')}
          onPress={() => setWantsAnotherDisplay(true)}
        />
      </>
    )
  );
}
