import { useState } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import Screen from 'components/common/screen';
import SightingForm from 'components/sightings/sighting-form';
import { useDiscardConfirmation } from 'hooks/useDiscardConfirmation';
import { useNavigation } from 'hooks/useNavigation';
import { useSightingDraft } from 'hooks/useSightingDraft';
import { addSighting, selectSighting, updateSighting } from 'store/sightings';

/** Edits the sighting with `sightingId`, or logs a new sighting of `treeId`. */
export default function SightingFormScreen({ sightingId, treeId }) {
  const dispatch = useDispatch();
  const { popToRoot } = useNavigation();
  const sighting = useSelector(state => selectSighting(state, sightingId));
  const draft = useSightingDraft({ sighting, treeId });
  const [isSaved, setIsSaved] = useState(false);
  useDiscardConfirmation(draft.hasChanges);

  function saveSighting() {
    const fields = { ...draft.fields, note: draft.fields.note.trim() };

    setIsSaved(true);
    dispatch(sighting ? updateSighting(fields) : addSighting(fields));

    Keyboard.dismiss();
    popToRoot();
  }

  return (
    <KeyboardProvider preload={false}>
      <Screen>
        <SightingForm draft={draft} isSaved={isSaved} onSave={saveSighting} />
      </Screen>
    </KeyboardProvider>
  );
}
