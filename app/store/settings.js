import { createSlice } from '@reduxjs/toolkit';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { units: 'km' },
  reducers: {
    setUnits(state, { payload: units }) {
      state.units = units;
    }
  }
});

export const { setUnits } = settingsSlice.actions;

export function selectUnits(state) {
  return state.settings.units;
}

export default settingsSlice.reducer;
