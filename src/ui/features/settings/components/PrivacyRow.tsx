import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@ui/shared/components/Icon';
import { ListRow } from '@ui/shared/components/ListRow';
import { Sheet, SheetBody } from '@ui/shared/components/Sheet';
import { Typography } from '@ui/shared/components/Typography';
import { SPACING } from '@ui/shared/theme/metrics';

const TOPICS = [
  { key: 'collection', icon: 'shield-check-outline' },
  { key: 'display', icon: 'lock-outline' },
  { key: 'backup', icon: 'cloud-outline' },
  { key: 'deviceOnly', icon: 'cloud-off-outline' },
] as const;

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  text: { flex: 1, gap: SPACING.xs },
});

export function PrivacyRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-check-outline"
        label={t('privacy.title')}
        trailing={<Icon name="chevron-right" tone="muted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('privacy.title')} onClose={() => setIsOpen(false)}>
          <SheetBody>
            {TOPICS.map(({ key, icon }) => (
              <View key={key} style={styles.topic}>
                <Icon name={icon} tone="accentText" />
                <View style={styles.text}>
                  <Typography role="heading" variant="label">
                    {t(`privacy.${key}.title`)}
                  </Typography>
                  <Typography tone="muted">{t(`privacy.${key}.text`)}</Typography>
                </View>
              </View>
            ))}
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
