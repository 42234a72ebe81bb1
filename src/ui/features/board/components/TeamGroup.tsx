import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import type { Side } from '@domain/match/team';

import { useBoardSelector } from '../hooks/useBoardSelector';
import { describeTeamStatus, getTeamStatus } from '../teamStatus';

export interface HalfViewProps extends ViewProps {
  side: Side;
}

interface TeamGroupProps extends HalfViewProps {
  /** Replaces the root view, to make it interactive. */
  HalfView?: ComponentType<HalfViewProps>;
}

/**
 * Makes a team's half or tile one element for screen readers. It subscribes apart from its
 * children, so that a new label renders none of them.
 */
export function TeamGroup({ side, HalfView, ...contentProps }: TeamGroupProps): ReactElement {
  const { t } = useTranslation();
  const status = useBoardSelector(match => getTeamStatus(match, side));
  const viewProps: ViewProps = {
    accessible: true,
    role: 'group',
    'aria-label': describeTeamStatus(t, status),
    'aria-live': 'polite',
    ...contentProps,
  };
  return HalfView ? <HalfView side={side} {...viewProps} /> : <View {...viewProps} />;
}
