import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { clockDirectionSchema, SPORT_KEYS } from '@domain/match/rules';
import type { Settings } from '@domain/settings/settings';
import { selectSettings, settingsChanged } from '@state/settings/settingsSlice';
import { ListCard } from '@ui/shared/components/Card';
import { Icon, SPORT_ICONS } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { ListRow } from '@ui/shared/components/ListRow';
import { Screen } from '@ui/shared/components/Screen';
import { Typography } from '@ui/shared/components/Typography';
import { useAppContext, useAppDispatch, useAppSelector } from '@ui/shared/hooks/store';
import { useAppNavigation } from '@ui/shared/navigation/routes';

import { ClearDataRow } from '../components/ClearDataRow';
import { DeviceNameSheet } from '../components/DeviceNameSheet';
import { OptionRow } from '../components/OptionRow';
import { PrivacyRow } from '../components/PrivacyRow';
import { SwitchRow } from '../components/SwitchRow';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { system } = useAppContext().services;
  const settings = useAppSelector(selectSettings);
  const [isEditingName, setIsEditingName] = useState(false);

  function changeSettings(changes: Partial<Settings>): void {
    dispatch(settingsChanged(changes));
  }

  return (
    <Screen title={t('settings.title')} onBack={navigation.goBack}>
      <SettingsGroup title={t('settings.thisDevice')}>
        <ListRow
          icon="cellphone"
          label={t('settings.deviceName')}
          value={settings.deviceName}
          trailing={<Icon name="chevron-right" tone="muted" />}
          onPress={() => setIsEditingName(true)}
        />
        <SwitchRow
          icon="lightbulb-on-outline"
          label={t('settings.keepAwake')}
          isOn={settings.keepAwake}
          onChange={keepAwake => changeSettings({ keepAwake })}
        />
        <SwitchRow
          icon="vibrate"
          label={t('settings.feedback')}
          isOn={settings.feedback}
          onChange={feedback => changeSettings({ feedback })}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.newMatches')}>
        <OptionRow
          label={t('settings.defaultSport')}
          options={SPORT_KEYS.map(value => ({
            value,
            label: t(`sports.${value}`),
            icon: SPORT_ICONS[value],
          }))}
          selected={settings.defaultSport}
          onSelect={defaultSport => changeSettings({ defaultSport })}
        />
        <OptionRow
          label={t('settings.clockDirection')}
          hint={t('settings.clockDirectionHint')}
          options={clockDirectionSchema.options.map(value => ({
            value,
            label: t(`clockDirections.${value}`),
            icon: value === 'down' ? 'timer-sand' : 'timer-outline',
          }))}
          selected={settings.clockDirection}
          onSelect={clockDirection => changeSettings({ clockDirection })}
        />
      </SettingsGroup>
      <SettingsGroup title={t('settings.yourData')}>
        <PrivacyRow />
        <ClearDataRow />
      </SettingsGroup>
      <Typography variant="caption" tone="muted">
        {t('privacy.summary')}
      </Typography>
      <Typography variant="caption" tone="muted" style={layoutStyles.centredText}>
        {t('settings.version', { version: system.getAppVersion() })}
      </Typography>
      {isEditingName && (
        <DeviceNameSheet
          deviceName={settings.deviceName}
          onSave={deviceName => changeSettings({ deviceName })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </Screen>
  );
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={layoutStyles.stack}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <ListCard>{children}</ListCard>
    </View>
  );
}
