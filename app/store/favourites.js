import { createSelector, createSlice } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';

const favouritesSlice = createSlice({
  name: 'favourites',
  initialState: { byForestId: {} },
  reducers: {
    addFavourite: {
      prepare: forestId => ({ payload: { forestId, addedAt: new Date().toISOString() } }),
      reducer(state, { payload: favourite }) {
        if (!Object.hasOwn(state.byForestId, favourite.forestId)) {
          state.byForestId[favourite.forestId] = favourite;
        }
      }
    },
    removeFavourite(state, { payload: forestId }) {
      delete state.byForestId[forestId];
    }
  }
});

export const { addFavourite, removeFavourite } = favouritesSlice.actions;

/** Returns the favourites, newest first. */
export const selectFavourites = createSelector([state => state.favourites.byForestId], byForestId =>
  orderBy(Object.values(byForestId), 'addedAt', 'desc')
);

export function selectIsFavourite(state, forestId) {
  return Object.hasOwn(state.favourites.byForestId, forestId);
}

export default favouritesSlice.reducer;
