import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Notice } from '@ui/shared/components/Notice';
import { Typography } from '@ui/shared/components/Typography';
import { useSecondsUntil } from '@ui/shared/hooks/timing';

import type { PairForm } from '../hooks/usePairForm';
import { LockNotice } from './NetworkNotices';
import { PasscodeInput } from './PasscodeInput';

export function PasscodeEntry({ form }: { form: PairForm }): ReactElement {
  const { t } = useTranslation();
  const { target, failure, completedPasscode } = form;
  const lockedUntil = failure?.lockedUntil ?? null;
  const isLocked = useSecondsUntil(lockedUntil) > 0;
  return (
    <View style={layoutStyles.stack}>
      <Typography variant="overline" tone="muted">
        {target ? t('pair.passcodeOn', { name: target.name }) : t('pair.passcode')}
      </Typography>
      <PasscodeInput
        value={form.digits}
        shownDigits={completedPasscode ?? form.digits}
        hasError={completedPasscode !== null && failure?.reason === 'wrong'}
        isEditable={!isLocked}
        onChangeText={form.setPasscodeText}
      />
      {completedPasscode !== null && <AttemptOutcome form={form} isLocked={isLocked} />}
      <LockNotice lockedUntil={lockedUntil} />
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
  const { target, failure } = form;
  if (form.isPairing) {
    return <BusyText message={t('linkStatus.verifying')} />;
  }
  if (!target) {
    return <ErrorText message={t('pair.chooseDisplay')} />;
  }
  if (failure?.reason === 'wrong') {
    return (
      <View style={layoutStyles.wrappingRow}>
        <ErrorText message={t('pair.wrongCode')} />
        {Boolean(failure.triesLeft) && (
          <Typography variant="control" tone="muted">
            {t('pair.triesLeft', { count: failure.triesLeft ?? 0 })}
          </Typography>
        )}
      </View>
    );
  }
  if (!failure || failure.reason === 'locked') {
    // This passcode has not been checked by this display, and is only ever sent on request.
    return isLocked ? null : (
      <Button
        variant="primary"
        label={t('pair.pairWith', { name: target.name })}
        onPress={form.submitAgain}
      />
    );
  }
  const reason = failure.reason === 'unknown' ? 'notFound' : failure.reason;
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
