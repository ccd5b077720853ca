import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { getTree } from 'helpers/treeCatalog';
import { selectSightings } from 'store/sightings';

// Declared here rather than in the slice, so that the tree data stays out of the launch.
const selectCollection = createSelector([selectSightings], storedSightings => {
  // A backup from another release can name a species that this one lacks. Such a sighting stays in storage.
  const sightings = storedSightings.filter(sighting => getTree(sighting.treeId));

  return { sightings, foundTreeIds: new Set(sightings.map(sighting => sighting.treeId)) };
});

/** Returns `sightings`, newest first, and the Set `foundTreeIds`. */
export function useSightings() {
  return useSelector(selectCollection);
}
