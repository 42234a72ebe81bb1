import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { handoverApproved, selectIsApprovalRequested } from '@state/link/display/displayBoardSlice';
import {
  selectDisplay,
  selectDisplayPairing,
  selectDisplayStatus,
  selectIsControllerAsleep,
  selectPasscode,
} from '@state/link/display/displaySlice';
import { selectDisplayAddress, selectListedName } from '@state/link/display/ownListing';
import type { RootState } from '@state/rootReducer';
import { BoardText, useBoardMetrics } from '@ui/features/board';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { Touchable } from '@ui/shared/components/Touchable';
import { useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useSecondsUntil } from '@ui/shared/hooks/timing';
import { RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import { formatPasscode, spellPasscode } from '../passcodeText';

const STRIP_CONTENTS = {
  passcode: PasscodeContent,
  approval: ApprovalContent,
  asleep: AsleepContent,
  lost: LostContent,
};
type StripKind = keyof typeof STRIP_CONTENTS;

interface BoardStripProps {
  kind: StripKind | null;
  /** The connection dot was tapped a moment ago. */
  isHintVisible: boolean;
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  // With flexShrink too, Yoga would ignore flexBasis, and the passcode would never wrap.
  instructions: { flexGrow: 1, flexBasis: 240, maxWidth: '100%' },
  approvalButton: {
    flexShrink: 1,
    justifyContent: 'center',
    marginVertical: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: BOARD_COLOURS.highlight,
  },
  line: { flexShrink: 1, textAlign: 'center' },
});

export function selectStripKind(state: RootState): StripKind | null {
  if (selectPasscode(state) !== null) {
    return 'passcode';
  }
  if (selectIsApprovalRequested(state)) {
    return 'approval';
  }
  if (selectIsControllerAsleep(state)) {
    return 'asleep';
  }
  return selectDisplayStatus(state) === 'lost' ? 'lost' : null;
}

/** What the link has to say, beneath the board so that it covers no score. */
export function BoardStrip({ kind, isHintVisible }: BoardStripProps): ReactElement {
  const Content = kind && STRIP_CONTENTS[kind];
  return (
    <SafeAreaView edges={['left', 'right', 'bottom']}>
      <View aria-live="polite" style={styles.content}>
        {isHintVisible && <HintContent />}
        {Content && <Content />}
      </View>
    </SafeAreaView>
  );
}

function PasscodeContent(): ReactElement {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const passcode = useAppSelector(selectPasscode) ?? '';
  const name = useAppSelector(selectListedName);
  const lockSeconds = useSecondsUntil(useAppSelector(selectDisplay).lock.lockedUntil);
  return (
    <>
      <View style={styles.instructions}>
        <BoardText variant="label" size={17 * scale} style={layoutStyles.centredText}>
          {lockSeconds > 0
            ? t('network.lockedMessage', { seconds: lockSeconds })
            : t('handover.instructions', { name })}
        </BoardText>
        <AddressLine />
      </View>
      <View
        accessible
        role="group"
        aria-label={`${t('display.passcode')} ${spellPasscode(passcode)}`}
      >
        <BoardText testID="passcode" size={76 * scale} colour={BOARD_COLOURS.highlight}>
          {formatPasscode(passcode)}
        </BoardText>
      </View>
    </>
  );
}

function ApprovalContent(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { scale } = useBoardMetrics();
  const label = t('handover.handOverTo', { name: useAppSelector(selectDisplayPairing)?.peerName });
  return (
    <Touchable
      role="button"
      label={label}
      style={styles.approvalButton}
      onPress={() => dispatch(handoverApproved())}
    >
      <BoardText
        variant="label"
        size={26 * scale}
        colour={BOARD_COLOURS.onHighlight}
        style={layoutStyles.centredText}
      >
        {label}
      </BoardText>
    </Touchable>
  );
}

function AsleepContent(): ReactElement {
  const { t } = useTranslation();
  const name = useAppSelector(selectDisplayPairing)?.peerName;
  const isLost = useAppSelector(selectDisplayStatus) === 'lost';
  return (
    <>
      <QuietLine>{t('display.controllerAsleep', { name })}</QuietLine>
      {isLost && <AddressLine />}
    </>
  );
}

function LostContent(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <QuietLine>{t('handover.lostHint')}</QuietLine>
      <AddressLine />
    </>
  );
}

function HintContent(): ReactElement {
  const { t } = useTranslation();
  const status = useAppSelector(selectDisplayStatus);
  const isAddressShownAlready = status !== 'connected' && status !== 'reconnecting';
  return (
    <>
      <QuietLine>{t('display.holdHint')}</QuietLine>
      {!isAddressShownAlready && <AddressLine />}
    </>
  );
}

function AddressLine(): ReactElement | null {
  const { t } = useTranslation();
  const { scale } = useBoardMetrics();
  const address = useAppSelector(selectDisplayAddress);
  return address === null ? null : (
    <QuietLine>
      {`${t('display.address')} `}
      <BoardText testID="address" variant="label" size={15 * scale}>
        {address}
      </BoardText>
    </QuietLine>
  );
}

function QuietLine({ children }: { children: ReactNode }): ReactElement {
  const { scale } = useBoardMetrics();
  return (
    <BoardText variant="control" size={15 * scale} colour={BOARD_COLOURS.muted} style={styles.line}>
      {children}
    </BoardText>
  );
}
