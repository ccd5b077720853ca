import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import Button from 'components/common/button';
import ForestSheet from 'components/forest/forest-sheet';
import DateField from 'components/sightings/date-field';
import ForestField from 'components/sightings/forest-field';
import NoteField from 'components/sightings/note-field';
import PickerField from 'components/sightings/picker-field';
import TreeSheet from 'components/sightings/tree-sheet';
import Illustration from 'components/trees/illustration';
import { getTree } from 'helpers/treeCatalog';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** `draft` is the result of useSightingDraft. */
export default function SightingForm({ draft, isSaved, onSave }) {
  const styles = useStyles(createStyles);
  const { sizes, spacing } = useTheme();
  const { t } = useTranslation();
  const [openFieldName, setOpenFieldName] = useState(null);
  const { fields, nearest, setField } = draft;
  const tree = getTree(fields.treeId);
  const sheetProps = {
    value: fields[openFieldName],
    onClose: () => setOpenFieldName(null),
    onSelect: value => setField(openFieldName, value)
  };

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={sizes.button + spacing.xxl}
        contentContainerStyle={styles.content}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <PickerField
          label={t('sightingForm.tree')}
          leading={<Illustration imageUrl={tree.imageUrls.leaf} size={72} />}
          value={tree.commonName}
          subtitle={tree.latinName}
          onPress={() => setOpenFieldName('treeId')}
        />
        <ForestField
          forestId={fields.forestId}
          nearest={nearest}
          onChange={forestId => setField('forestId', forestId)}
          onPress={() => setOpenFieldName('forestId')}
        />
        <DateField seenAt={fields.seenAt} onChange={seenAt => setField('seenAt', seenAt)} />
        <NoteField note={fields.note} onChange={note => setField('note', note)} />
        <Button disabled={isSaved} icon={Check} label={t('sightingForm.save')} onPress={onSave} />
      </KeyboardAwareScrollView>
      {openFieldName === 'treeId' && <TreeSheet {...sheetProps} />}
      {openFieldName === 'forestId' && <ForestSheet noForestLabel={t('sightingForm.noForest')} {...sheetProps} />}
    </>
  );
}
