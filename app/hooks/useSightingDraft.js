import { useMemo, useState } from 'react';

import { getNearestForests } from 'helpers/distance';
import { useForests } from 'hooks/useForests';
import { usePosition } from 'hooks/usePosition';

// Further away, the tree is probably in a street or garden, so the nearest forest is offered but not selected.
const PRESELECTION_RADIUS_KM = 5;

function createEmptyFields(treeId) {
  return { treeId, forestId: null, seenAt: new Date().toISOString(), note: '' };
}

/** Holds the unsaved fields of `sighting`, or of a new sighting of `treeId`. */
export function useSightingDraft({ sighting, treeId }) {
  const { forests } = useForests();
  const { position, status } = usePosition();
  const [initialFields] = useState(() => sighting ?? createEmptyFields(treeId));
  const [changes, setChanges] = useState({});

  const [nearest] = useMemo(() => (position ? getNearestForests(forests, position, 1) : []), [forests, position]);
  // A last known position can be from yesterday's forest.
  const isPreselected = !sighting && status === 'found' && nearest?.distanceKm <= PRESELECTION_RADIUS_KM;
  const defaultFields = isPreselected ? { ...initialFields, forestId: nearest.forest.id } : initialFields;

  return {
    fields: { ...defaultFields, ...changes },
    hasChanges: Object.entries(changes).some(([name, value]) => value !== defaultFields[name]),
    nearest,
    setField: (name, value) => setChanges(previousChanges => ({ ...previousChanges, [name]: value }))
  };
}
