import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TeamsFormValues } from '@domain/match/setup/setupForm';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { TextField } from '@ui/shared/components/TextField';
import { Touchable } from '@ui/shared/components/Touchable';
import { Typography } from '@ui/shared/components/Typography';
import { translateFormError } from '@ui/shared/i18n/formErrors';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { getOtherSlot, type TeamSlot } from '../teamSlots';
import { ColourPicker } from './ColourPicker';
import { PhotoActions } from './PhotoActions';
import { SideToggle } from './SideToggle';

/** With less room than this for the name, the side moves to a line of its own. */
const MIN_NAME_WIDTH = 140;
const USER_EDIT = { shouldDirty: true, shouldTouch: true };

interface TeamEditorProps {
  slot: TeamSlot;
  canChangeSide: boolean;
  onNameFocus(): void;
  onNameChange(name: string): void;
}

const useStyles = createThemedStyles(palette => ({
  row: { justifyContent: 'flex-end' },
  // Yoga ignores the `flexBasis` of a row's only flexible child if that can shrink too.
  name: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.sm },
  side: { minWidth: 36 },
  editBadge: {
    position: 'absolute',
    right: -4,
    bottom: -3,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
}));

export function TeamEditor({
  slot,
  canChangeSide,
  onNameFocus,
  onNameChange,
}: TeamEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const otherSlot = getOtherSlot(slot);
  const { control, setValue } = useFormContext<TeamsFormValues>();
  const [team, opponent] = useWatch({ control, name: [slot, otherSlot] });
  const { field, fieldState, formState } = useController({
    control,
    name: `${slot}.name`,
    rules: { deps: `${otherSlot}.name` },
  });
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  function changePhoto(photoUri: string | null): void {
    setValue(`${slot}.photoUri`, photoUri, USER_EDIT);
    setIsPanelOpen(false);
  }

  /** Choosing the opponent's colour swaps the two, so they can never be equal. */
  function changeColour(colour: string): void {
    if (colour === opponent.colour) {
      setValue(`${otherSlot}.colour`, team.colour);
    }
    setValue(`${slot}.colour`, colour, USER_EDIT);
    setIsPanelOpen(false);
  }

  return (
    <>
      <View testID={`team-row-${team.side}`} style={[layoutStyles.wrappingRow, styles.row]}>
        <View testID={`photo-${team.side}`}>
          <TeamAvatar team={team} opponentName={opponent.name} size={MIN_TARGET_SIZE} />
          <Touchable
            role="button"
            style={StyleSheet.absoluteFill}
            label={`${t(team.photoUri ? 'photo.change' : 'photo.add')}, ${t(`sides.${team.side}`)}`}
            aria-expanded={isPanelOpen}
            onPress={() => setIsPanelOpen(!isPanelOpen)}
          >
            <View style={styles.editBadge}>
              <Icon name="pencil" size={13} />
            </View>
          </Touchable>
        </View>
        <TextField
          ref={field.ref}
          selectTextOnFocus
          testID={`name-${team.side}`}
          label={t(`setup.teamName.${team.side}`)}
          autoCapitalize="words"
          value={team.name}
          hasError={fieldState.invalid}
          style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
          onFocus={onNameFocus}
          onChangeText={name => {
            field.onChange(name);
            onNameChange(name);
          }}
        />
        {canChangeSide ? (
          <SideToggle slot={slot} />
        ) : (
          <Typography variant="overline" tone="muted" style={styles.side}>
            {t(`setup.shortSides.${team.side}`)}
          </Typography>
        )}
      </View>
      <ErrorText
        message={translateFormError(t, fieldState.error)}
        revealKey={formState.submitCount}
      />
      {isPanelOpen && (
        <>
          <ColourPicker selected={team.colour} onSelect={changeColour} />
          <PhotoActions hasPhoto={team.photoUri !== null} onChange={changePhoto} />
        </>
      )}
    </>
  );
}
