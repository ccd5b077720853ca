import { createSlice } from '@reduxjs/toolkit';

import { INITIAL_PROGRESS, updateProgress } from 'helpers/routeProgress';

// The live position and the current walk, which several screens share. This slice is never persisted.
const initialState = {
  permission: null,
  position: null,
  hasLocationFailed: false,
  isWalking: false,
  progress: INITIAL_PROGRESS
};

/** Returns 'denied', 'found', 'unavailable' or 'locating'. */
function getLocationStatus({ permission, position, hasLocationFailed }) {
  if (permission === 'denied') {
    return 'denied';
  }
  if (position) {
    return 'found';
  }

  return hasLocationFailed ? 'unavailable' : 'locating';
}

/** Returns the minutes left of a trail that takes `durationMin`, or null when the visitor is not following it. */
function getRemainingMin({ isWalking, progress: { match, detourFraction, isOffRoute } }, durationMin) {
  const isFollowingRoute = match !== null && (isWalking || (match.hasLeftStart && !isOffRoute));
  if (!isFollowingRoute) {
    return null;
  }

  return match.hasArrived ? 0 : Math.ceil((match.remainingFraction + detourFraction) * durationMin);
}

const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {
    setPermission(state, { payload: permission }) {
      return { ...(permission === 'granted' ? state : initialState), permission };
    },
    setPosition(state, { payload: position }) {
      state.position = position;
    },
    setHasLocationFailed(state, { payload: hasLocationFailed }) {
      state.hasLocationFailed = hasLocationFailed;
    },
    setProgress(state, { payload: progress }) {
      state.progress = progress;
    },
    startWalk(state) {
      state.isWalking = true;
      state.progress = INITIAL_PROGRESS;
    },
    stopWalk(state) {
      state.isWalking = false;
      state.progress = INITIAL_PROGRESS;
    }
  },
  selectors: {
    selectIsLocationGranted: state => state.permission === 'granted',
    selectLocationStatus: getLocationStatus,
    selectLivePosition: state => state.position,
    selectIsWalking: state => state.isWalking,
    selectProgress: state => state.progress,
    selectRemainingMin: getRemainingMin,
    selectShouldWarnOffRoute: state => state.isWalking && state.progress.isOffRoute
  }
});

export const { setPermission, setPosition, setHasLocationFailed, startWalk, stopWalk } = trackingSlice.actions;

export const {
  selectIsLocationGranted,
  selectLocationStatus,
  selectLivePosition,
  selectIsWalking,
  selectProgress,
  selectRemainingMin,
  selectShouldWarnOffRoute
} = trackingSlice.selectors;

/** Returns a thunk that matches `position` to `route`, a result of prepareRoute. */
export function matchPosition(route, position) {
  return (dispatch, getState) => {
    dispatch(trackingSlice.actions.setProgress(updateProgress(route, selectProgress(getState()), position)));
  };
}

export default trackingSlice.reducer;
