import { createSelector, createSlice } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

const sightingsSlice = createSlice({
  name: 'sightings',
  initialState: { byId: {} },
  reducers: {
    addSighting: {
      prepare({ treeId, forestId, seenAt, note }) {
        const createdAt = new Date().toISOString();

        return { payload: { id: createUuid(), treeId, forestId, seenAt, note, createdAt, updatedAt: createdAt } };
      },
      reducer(state, { payload }) {
        state.byId[payload.id] = payload;
      }
    },
    updateSighting: {
      prepare({ id, treeId, forestId, seenAt, note }) {
        return { payload: { id, treeId, forestId, seenAt, note, updatedAt: new Date().toISOString() } };
      },
      reducer(state, { payload }) {
        if (state.byId[payload.id]) {
          Object.assign(state.byId[payload.id], payload);
        }
      }
    },
    removeSighting(state, { payload: sightingId }) {
      delete state.byId[sightingId];
    }
  }
});

export const { addSighting, updateSighting, removeSighting } = sightingsSlice.actions;

function compareNewestFirst(first, second) {
  return (
    Date.parse(second.seenAt) - Date.parse(first.seenAt) || Date.parse(second.createdAt) - Date.parse(first.createdAt)
  );
}

const selectSightingsById = state => state.sightings.byId;

export const selectSighting = (state, sightingId) => selectSightingsById(state)[sightingId];

/** Selects every sighting, newest first. */
export const selectSightings = createSelector([selectSightingsById], sightingsById =>
  Object.values(sightingsById).sort(compareNewestFirst)
);

export default sightingsSlice.reducer;
