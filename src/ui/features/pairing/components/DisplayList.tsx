import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatAddress } from '@domain/link/address';
import type { DiscoveredDisplay } from '@domain/ports/linkTransport';
import {
  selectControllerPairing,
  selectIsControllerPaired,
} from '@state/link/controller/controllerSlice';
import { BusyText } from '@ui/shared/components/BusyText';
import { Button } from '@ui/shared/components/Button';
import { Card, useCardStyles } from '@ui/shared/components/Card';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Notice } from '@ui/shared/components/Notice';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { useAppSelector } from '@ui/shared/hooks/store';
import { useHasElapsed } from '@ui/shared/hooks/timing';

import type { PairForm } from '../hooks/usePairForm';
import { AddressField } from './AddressField';

const SEARCH_TIMEOUT_MS = 5000;

export function DisplayList({ form }: { form: PairForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layoutStyles.stack}>
      <Typography variant="overline" tone="muted">
        {t('pair.onThisNetwork')}
      </Typography>
      {form.displays.length === 0 ? (
        <SearchStatus isBrief={form.addressText !== null || form.attempt !== null} />
      ) : (
        <View role="radiogroup" aria-label={t('pair.onThisNetwork')} style={layoutStyles.stack}>
          {form.displays.map(display => (
            <DisplayRow key={display.name} display={display} form={form} />
          ))}
        </View>
      )}
      {form.addressText === null ? (
        <Button
          variant="link"
          label={t('pair.enterAddress')}
          onPress={() => form.setAddressText('')}
        />
      ) : (
        <AddressField form={form} />
      )}
    </View>
  );
}

/** The search continues after it times out. `isBrief` omits advice that is given elsewhere. */
function SearchStatus({ isBrief }: { isBrief: boolean }): ReactElement {
  const { t } = useTranslation();
  return useHasElapsed(SEARCH_TIMEOUT_MS) && !isBrief ? (
    <Notice
      icon="magnify"
      title={t('pair.failures.notFound.title')}
      message={t('pair.noneFoundMessage')}
    />
  ) : (
    <Card>
      <BusyText message={t('pair.searching')} />
    </Card>
  );
}

function DisplayRow({
  display,
  form,
}: {
  display: DiscoveredDisplay;
  form: PairForm;
}): ReactElement {
  const { t } = useTranslation();
  const cardStyles = useCardStyles();
  const isSelected = form.chosenDisplay === display;
  const isOwnDisplay = useAppSelector(
    state =>
      selectIsControllerPaired(state) && selectControllerPairing(state)?.displayId === display.id,
  );
  const isTaken = display.isInUse && !isOwnDisplay;
  const details = [
    display.addresses[0] && formatAddress(display.addresses[0]),
    !display.isCompatible && t('pair.otherVersion'),
    display.isInUse && t(isTaken ? 'pair.inUse' : 'pair.ownDisplay'),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Touchable
      role="radio"
      label={`${display.name}, ${details}${isTaken ? `. ${t('pair.failures.busy.message')}` : ''}`}
      aria-checked={isSelected}
      style={[cardStyles.card, cardStyles.horizontal, isSelected && cardStyles.highlighted]}
      onPress={() => form.chooseDisplay(display)}
    >
      <Icon name="scoreboard-outline" size={30} tone={isSelected ? 'accentText' : 'muted'} />
      <View style={layoutStyles.fill}>
        <Typography variant="label">{display.name}</Typography>
        <Typography variant="caption" tone="muted">
          {details}
        </Typography>
        {isTaken && <Typography variant="caption">{t('pair.failures.busy.message')}</Typography>}
      </View>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        tone={isSelected ? 'accentText' : 'muted'}
      />
    </Touchable>
  );
}
