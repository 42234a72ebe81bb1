import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getReadingRangeMs } from '@domain/match/clock';
import { formatDuration } from '@domain/match/clockText';
import type { Match } from '@domain/match/match';
import { Button } from '@ui/shared/components/Button';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { SheetBody } from '@ui/shared/components/Sheet';
import { TextField } from '@ui/shared/components/TextField';
import { Typography } from '@ui/shared/components/Typography';
import { useClockText } from '@ui/shared/hooks/useClockText';

import { parseClockInput, type ClockInput, type ClockInputError } from '../clockInput';
import { useActiveMatch } from '../hooks/useMatchSelector';
import { useScoringActions } from '../hooks/useScoringActions';

const FIELDS = [
  { unit: 'minutes', inputMode: 'numeric' },
  { unit: 'seconds', inputMode: 'decimal' },
] as const;

const styles = StyleSheet.create({
  reading: { flex: 1, fontSize: 48, textAlign: 'center' },
  fields: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 80, gap: 4 },
  input: { minHeight: 54, textAlign: 'center' },
});

function CurrentReading({ match }: { match: Match }): ReactElement {
  return (
    <Typography variant="digits" allowFontScaling={false} style={styles.reading}>
      {useClockText(match)}
    </Typography>
  );
}

export function SetClockForm(): ReactElement {
  const { t } = useTranslation();
  const match = useActiveMatch();
  const { applyAction, applyAndCloseSheet, closeSheet } = useScoringActions();
  const [texts, setTexts] = useState({ minutes: '', seconds: '' });
  const [error, setError] = useState<ClockInputError | null>(null);
  const { min, max } = getReadingRangeMs(match);
  const range = { min: formatDuration(min / 1000), max: formatDuration(max / 1000) };

  function submitReading(): void {
    const result = parseClockInput(match, texts);
    if (texts.minutes.trim() === '' && texts.seconds.trim() === '') {
      // Nudges apply at once, so there is nothing left to save.
      closeSheet();
    } else if ('error' in result) {
      setError(result.error);
    } else {
      applyAndCloseSheet({ type: 'setClock', readingMs: result.readingMs });
    }
  }

  function changeText(unit: keyof ClockInput, text: string): void {
    setTexts({ ...texts, [unit]: text });
    setError(null);
  }

  return (
    <SheetBody>
      <View style={layoutStyles.row}>
        <Button
          isRepeatable
          label={t('setClock.subtractSecond')}
          onPress={() => applyAction({ type: 'nudgeClock', deltaMs: -1000 })}
        />
        <CurrentReading match={match} />
        <Button
          isRepeatable
          label={t('setClock.addSecond')}
          onPress={() => applyAction({ type: 'nudgeClock', deltaMs: 1000 })}
        />
      </View>
      <View style={[layoutStyles.wrappingRow, styles.fields]}>
        {FIELDS.map(({ unit, inputMode }) => (
          <View key={unit} style={styles.field}>
            <Typography variant="overline" tone="muted" maxFontSizeMultiplier={1.3}>
              {t(`setClock.${unit}`)}
            </Typography>
            <TextField
              label={t(`setClock.${unit}`)}
              inputMode={inputMode}
              placeholder="0"
              value={texts[unit]}
              hasError={error !== null}
              style={styles.input}
              onChangeText={text => changeText(unit, text)}
              onSubmitEditing={submitReading}
            />
          </View>
        ))}
        <Button
          testID="confirm"
          variant="primary"
          label={t('common.save')}
          style={layoutStyles.grow}
          onPress={submitReading}
        />
      </View>
      <ErrorText message={error && t(`setClock.errors.${error}`, range)} />
    </SheetBody>
  );
}
