import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@ui/shared/components/Card';
import { Chip } from '@ui/shared/components/Chip';
import { ErrorText } from '@ui/shared/components/ErrorText';
import { Icon } from '@ui/shared/components/Icon';
import { layoutStyles } from '@ui/shared/components/layoutStyles';
import { TeamAvatar } from '@ui/shared/components/TeamAvatar';
import { TextField } from '@ui/shared/components/TextField';
import { Touchable } from '@ui/shared/components/Touchable';
import { translateFormError } from '@ui/shared/i18n/formErrors';
import { RADIUS } from '@ui/shared/theme/metrics';
import { createThemedStyles } from '@ui/shared/theme/themedStyles';

import { getOtherSlot, type TeamFields, type TeamSlot } from '../teamSlots';
import { ColourPicker } from './ColourPicker';
import { PhotoActions } from './PhotoActions';

interface TeamEditorProps {
  slot: TeamSlot;
  sideControl: ReactNode;
  children?: ReactNode;
}

type Panel = 'photo' | 'colour';

const useStyles = createThemedStyles(palette => ({
  nameRow: { gap: 12 },
  cameraBadge: {
    position: 'absolute',
    right: -4,
    bottom: -2,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.raised,
  },
  controls: { justifyContent: 'space-between' },
}));

export function TeamEditor({ slot, sideControl, children }: TeamEditorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { control, getValues, setValue } = useFormContext<TeamFields>();
  const team = useWatch({ control, name: `teams.${slot}` });
  const { field, fieldState } = useController({
    control,
    name: `teams.${slot}.name`,
    rules: { deps: `teams.${getOtherSlot(slot)}.name` },
  });
  const [openPanel, setOpenPanel] = useState<Panel | null>(null);
  const togglePanel = (panel: Panel): void => setOpenPanel(openPanel === panel ? null : panel);

  function updateTeam(fields: Partial<typeof team>): void {
    setValue(`teams.${slot}`, { ...getValues(`teams.${slot}`), ...fields }, { shouldDirty: true });
    setOpenPanel(null);
  }

  return (
    <Card>
      <View style={[layoutStyles.row, styles.nameRow]}>
        <View testID={`photo-${team.side}`}>
          <TeamAvatar team={team} size={48} />
          <Touchable
            role="button"
            style={StyleSheet.absoluteFill}
            label={`${t(team.photoUri ? 'photo.change' : 'photo.add')}, ${t(`sides.${team.side}`)}`}
            aria-expanded={openPanel === 'photo'}
            onPress={() => togglePanel('photo')}
          >
            <View style={styles.cameraBadge}>
              <Icon name="camera-outline" size={15} />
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
          style={layoutStyles.fill}
          onChangeText={field.onChange}
        />
      </View>
      <ErrorText message={translateFormError(t, fieldState.error)} />
      {openPanel === 'photo' && (
        <PhotoActions
          hasPhoto={team.photoUri !== null}
          onChange={photoUri => updateTeam({ photoUri })}
        />
      )}
      <View style={[layoutStyles.wrappingRow, styles.controls]}>
        {sideControl}
        <Chip
          role="button"
          label={t('setup.colour')}
          aria-expanded={openPanel === 'colour'}
          leading={<Icon name="circle" size={22} colour={team.colour} />}
          onPress={() => togglePanel('colour')}
        />
      </View>
      {openPanel === 'colour' && (
        <ColourPicker selected={team.colour} onSelect={colour => updateTeam({ colour })} />
      )}
      {children}
    </Card>
  );
}
