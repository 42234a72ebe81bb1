import type { ReactElement } from 'react';

import { Icon, type IconName } from '@ui/shared/components/Icon';
import { BOARD_COLOURS } from '@ui/shared/theme/palette';

import type { ShownStatus } from '../shownStatus';

/** Each status has its own shape as well as its colour. */
const STATUS_ICONS: Record<ShownStatus, { name: IconName; colour: string }> = {
  notPaired: { name: 'circle-outline', colour: BOARD_COLOURS.reconnecting },
  waiting: { name: 'circle-outline', colour: BOARD_COLOURS.reconnecting },
  verifying: { name: 'dots-horizontal-circle', colour: BOARD_COLOURS.reconnecting },
  connected: { name: 'circle', colour: BOARD_COLOURS.connected },
  reconnecting: { name: 'sync-circle', colour: BOARD_COLOURS.reconnecting },
  lost: { name: 'close-octagon', colour: BOARD_COLOURS.lost },
};

export function LinkStatusIcon({
  status,
  size,
}: {
  status: ShownStatus;
  size: number;
}): ReactElement {
  return <Icon size={size} {...STATUS_ICONS[status]} />;
}
