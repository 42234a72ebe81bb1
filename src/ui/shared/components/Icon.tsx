import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import type { SportKey } from '@domain/match/rules';

import { usePalette } from '../theme/themedStyles';
import type { Tone } from './Typography';

export type IconName = MaterialDesignIconsIconName;

export const SPORT_ICONS: Record<SportKey, IconName> = {
  basketball: 'basketball',
  football: 'soccer',
  badminton: 'badminton',
  volleyball: 'volleyball',
  tableTennis: 'table-tennis',
  custom: 'tune-variant',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`, for surfaces that do not follow the theme. */
  colour?: string;
}

/** Decorative: the text or control around it carries the meaning for screen readers. */
export function Icon({ name, size = 24, tone = 'text', colour }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons name={name} size={size} color={colour ?? palette[tone]} aria-hidden />
  );
}
