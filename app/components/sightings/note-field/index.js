import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';

import Text from 'components/common/text';
import { limitNote, MAX_NOTE_LENGTH } from 'helpers/sightingNote';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

export default function NoteField({ note, onChange }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const length = countGraphemes(note);
  const isFull = length >= MAX_NOTE_LENGTH;

  // TextInput's maxLength counts UTF-16 code units, so it would count an emoji several times and could split it.
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary" aria-hidden>
          {t('sightingForm.note')}
        </Text>
        <Text variant="label" color={isFull ? 'warning' : 'textSecondary'}>
          {t(isFull ? 'sightingForm.noteFull' : 'sightingForm.noteCounter', { length, maxLength: MAX_NOTE_LENGTH })}
        </Text>
      </View>
      <TextInput
        multiline
        aria-label={t('sightingForm.note')}
        maxFontSizeMultiplier={2}
        placeholder={t('sightingForm.notePlaceholder')}
        placeholderTextColor={colors.textSecondary}
        style={styles.input}
        value={note}
        onChangeText={editedNote => onChange(limitNote(editedNote, note))}
      />
    </View>
  );
}
