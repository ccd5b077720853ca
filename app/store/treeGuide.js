import { createSlice } from '@reduxjs/toolkit';

import { addSighting } from 'store/sightings';

/** State of the Trees tab that its pushed screens change. It is not persisted. */
const treeGuideSlice = createSlice({
  name: 'treeGuide',
  initialState: { section: 'key', answers: [], addedSightingId: null },
  reducers: {
    showSection(state, { payload: section }) {
      state.section = section;
      state.addedSightingId = null;
    },
    addAnswer(state, { payload: answer }) {
      // A double tap dispatches twice before the next question renders.
      if (state.answers.every(({ trait }) => trait !== answer.trait)) {
        state.answers.push(answer);
      }
    },
    undoAnswer(state) {
      state.answers.pop();
    },
    clearAnswers(state) {
      state.answers = [];
    }
  },
  extraReducers(builder) {
    builder.addCase(addSighting, (state, { payload: sighting }) => ({
      section: 'sightings',
      answers: [],
      addedSightingId: sighting.id
    }));
  }
});

export const { showSection, addAnswer, undoAnswer, clearAnswers } = treeGuideSlice.actions;

export const selectSection = state => state.treeGuide.section;
export const selectAnswers = state => state.treeGuide.answers;
export const selectAddedSightingId = state => state.treeGuide.addedSightingId;

export default treeGuideSlice.reducer;
