import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PASSCODE_LENGTH } from '@domain/link/passcode';
import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { useScrollIntoView } from '@ui/shared/components/FormScrollView';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Notice } from '@ui/shared/components/Notice';
import { Typography } from '@ui/shared/components/Typography';
import { useSecondsUntil } from '@ui/shared/hooks/timing';

import type { PairForm } from '../hooks/usePairForm';
import { LockNotice } from './NetworkNotices';
import { PasscodeInput } from './PasscodeInput';

export function PasscodeEntry({ form }: { form: PairForm }): ReactElement {
  const { t } = useTranslation();
  const { target, attempt, digits } = form;
  const refusedAttempt = attempt?.status === 'refused' ? attempt : null;
  const lockedUntil = refusedAttempt?.lockedUntil ?? null;
  const isLocked = useSecondsUntil(lockedUntil) > 0;
  const isComplete = digits.length === PASSCODE_LENGTH;
  const outcomeRef = useScrollIntoView(isComplete ? (attempt ?? digits) : null);
  return (
    <View style={layoutStyles.stack}>
      <Typography variant="overline" tone="muted">
        {target ? t('pair.passcodeOn', { name: target.name }) : t('pair.passcode')}
      </Typography>
      <PasscodeInput
        digits={digits}
        hasError={refusedAttempt?.refusal.reason === 'wrong'}
        isEditable={!isLocked}
        onChangeText={form.setPasscodeText}
      />
      <View ref={outcomeRef} collapsable={false} style={layoutStyles.stack}>
        {isComplete && <AttemptOutcome form={form} isLocked={isLocked} />}
        <LockNotice lockedUntil={lockedUntil} />
      </View>
    </View>
  );
}

function AttemptOutcome({
  form,
  isLocked,
}: {
  form: PairForm;
  isLocked: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { target, attempt } = form;
  const refusal = attempt?.status === 'refused' ? attempt.refusal : null;
  if (attempt?.status === 'pending' || attempt?.status === 'paired') {
    return <BusyText message={t('linkStatus.verifying')} />;
  }
  if (!target) {
    return <ErrorText message={t('pair.chooseDisplay')} />;
  }
  if (refusal?.reason === 'wrong') {
    return (
      <View style={layoutStyles.wrappingRow}>
        <ErrorText message={t('pair.wrongCode')} />
        {Boolean(refusal.triesLeft) && (
          <Typography variant="control" tone="muted">
            {t('pair.triesLeft', { count: refusal.triesLeft ?? 0 })}
          </Typography>
        )}
      </View>
    );
  }
  if (!attempt || refusal?.reason === 'locked') {
    // This passcode has not been checked by this display.
    return isLocked ? null : (
      <Button
        variant="primary"
        label={t('pair.pairWith', { name: target.name })}
        onPress={form.submitAgain}
      />
    );
  }
  const reason =
    refusal?.reason === 'busy' || refusal?.reason === 'version' ? refusal.reason : 'notFound';
  return (
    <Notice
      isError
      icon="alert-circle-outline"
      title={t(`pair.failures.${reason}.title`)}
      message={t(`pair.failures.${reason}.message`)}
    >
      {reason === 'notFound' && (
        <Button isCompact label={t('common.tryAgain')} onPress={form.submitAgain} />
      )}
    </Notice>
  );
}
