import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@domain/match/match';
import {
  copyChosen,
  offerAnswered,
  selectComparison,
  type Comparison,
} from '@state/link/controller/comparisonSlice';
import { controllerLinkEventOccurred } from '@state/link/controller/controllerSlice';
import { selectLinkName } from '@state/link/deviceName';
import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';
import { Card } from '@ui/shared/components/Card';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { useAppContext, useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useIsWindowShort } from '@ui/shared/hooks/windowSpace';

import { MatchPreview } from './MatchPreview';

/** Backing out of a handover unpairs, which leaves the match on the display beside a new code. */
const cancelHandover = controllerLinkEventOccurred({ type: 'unpaired' });

/** Asks whatever the comparison of this device's matches with the display's copy needs to know. */
export function ComparisonSheet(): ReactElement | null {
  const comparison = useAppSelector(selectComparison);
  if (!useIsFocused()) {
    return null;
  }
  switch (comparison.status) {
    case 'offered':
      return <OfferSheet offer={comparison} />;
    case 'awaitingApproval':
    case 'receiving':
      return <TransferSheet isApproved={comparison.status === 'receiving'} />;
    case 'diverged':
      return <DivergenceSheet own={comparison.ownMatch} display={comparison.displayMatch} />;
    default:
      return null;
  }
}

function OfferSheet({ offer }: { offer: Comparison & { status: 'offered' } }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWindowShort = useIsWindowShort();
  const [shownAt] = useState(useAppContext().clock.getNowMs);
  const buttonProps = {
    meaningChangedAt: shownAt,
    isCompact: isWindowShort,
    style: isWindowShort && layoutStyles.grow,
  };
  const buttons = (
    <View style={isWindowShort ? layoutStyles.row : layoutStyles.stack}>
      <Button
        {...buttonProps}
        testID="confirm"
        variant="primary"
        label={t('handover.continueMatch')}
        onPress={() => dispatch(offerAnswered({ isAccepted: true }))}
      />
      <Button
        {...buttonProps}
        label={t('handover.startNew')}
        onPress={() => dispatch(offerAnswered({ isAccepted: false }))}
      />
    </View>
  );
  return (
    <Sheet isForm title={t('handover.offerTitle')} onClose={() => dispatch(cancelHandover)}>
      <SheetBody footer={buttons}>
        <MatchPreview
          match={offer.match}
          clockOffsetMs={offer.clockOffsetMs}
          changedAt={offer.changedAt}
          scoreSize={isWindowShort ? 56 : 76}
        />
      </SheetBody>
    </Sheet>
  );
}

function TransferSheet({ isApproved }: { isApproved: boolean }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const name = useAppSelector(selectLinkName);
  return (
    <Sheet isForm title={t('handover.approvalTitle')} onClose={() => dispatch(cancelHandover)}>
      <SheetBody>
        <Typography>
          {t('handover.approvalMessage', { button: t('handover.handOverTo', { name }) })}
        </Typography>
        <BusyText message={t(isApproved ? 'handover.receiving' : 'handover.waitingForApproval')} />
      </SheetBody>
    </Sheet>
  );
}

/** It can open in the middle of play, so it can be put off. The link's status leads back to it. */
function DivergenceSheet(matches: { own: Match; display: Match }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isWindowShort = useIsWindowShort();
  const [shownAt] = useState(useAppContext().clock.getNowMs);
  const [isPostponed, setIsPostponed] = useState(false);
  const options = (['own', 'display'] as const).map(copy => (
    <Card key={copy} style={[layoutStyles.stack, isWindowShort && layoutStyles.fill]}>
      <MatchPreview match={matches[copy]} scoreSize={40} />
      <Button
        isCompact
        variant="primary"
        meaningChangedAt={shownAt}
        label={t(`handover.keepCopy.${copy}`)}
        onPress={() => dispatch(copyChosen(copy))}
      />
    </Card>
  ));
  return isPostponed ? null : (
    <Sheet isForm title={t('handover.divergedTitle')} onClose={() => setIsPostponed(true)}>
      <SheetBody>
        <Typography tone="muted">{t('handover.divergedMessage')}</Typography>
        {isWindowShort ? <View style={layoutStyles.row}>{options}</View> : options}
      </SheetBody>
    </Sheet>
  );
}
