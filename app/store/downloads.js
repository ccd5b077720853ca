import { createSlice } from '@reduxjs/toolkit';

import { getDownloadId } from 'helpers/downloadId';

/**
 * @typedef {object} Download
 * @property {string} forestId
 * @property {?string} trailId Set when only this trail's map is saved.
 * @property {'queued' | 'downloading' | 'ready' | 'stale' | 'failed'} status
 * @property {number} progress From 0 to 1.
 * @property {number} bytes Size of the version that is being transferred, otherwise of the stored version.
 * @property {?string} contentVersion Version that is complete on disk.
 * @property {?string} savedAt When that version was completed. It stays set while an update runs or has failed.
 * @property {?string} failureReason A value of FAILURE_REASONS while status is 'failed'.
 */

const NEW_DOWNLOAD = { progress: 0, bytes: 0, contentVersion: null, savedAt: null };

function setFields(state, target, fields) {
  const downloadId = getDownloadId(target);
  const download = state.byId[downloadId] ?? NEW_DOWNLOAD;

  state.byId[downloadId] = { ...download, ...getTarget(target), failureReason: null, ...fields };
}

const downloadsSlice = createSlice({
  name: 'downloads',
  initialState: { byId: {} },
  reducers: {
    queueDownload(state, { payload: { target, bytes } }) {
      setFields(state, target, { status: 'queued', progress: 0, bytes });
    },
    setDownloadProgress(state, { payload: { target, progress, bytes } }) {
      setFields(state, target, { status: 'downloading', progress, bytes });
    },
    completeDownload(state, { payload: { target, isStale, bytes, contentVersion, savedAt } }) {
      setFields(state, target, { status: isStale ? 'stale' : 'ready', progress: 1, bytes, contentVersion, savedAt });
    },
    failDownload(state, { payload: { target, failureReason } }) {
      setFields(state, target, { status: 'failed', failureReason });
    },
    invalidateDownload(state, { payload: { target, failureReason } }) {
      setFields(state, target, { status: 'failed', failureReason, contentVersion: null, savedAt: null });
    },
    deleteDownload(state, { payload: target }) {
      delete state.byId[getDownloadId(target)];
    }
  }
});

export const {
  queueDownload,
  setDownloadProgress,
  completeDownload,
  failDownload,
  invalidateDownload,
  deleteDownload
} = downloadsSlice.actions;

export default downloadsSlice.reducer;

export function getTarget({ forestId, trailId = null }) {
  return { forestId, trailId };
}

export function isInProgress(download) {
  return download?.status === 'queued' || download?.status === 'downloading';
}

export function isFinished(download) {
  return download?.status === 'ready' || download?.status === 'stale';
}

export function isAvailableOffline(download) {
  return Boolean(download?.savedAt);
}

/** @returns {Download | undefined} */
export function selectDownload(state, target) {
  return state.downloads.byId[getDownloadId(target)];
}

/** @returns {Download[]} */
export function selectDownloads(state) {
  return Object.values(state.downloads.byId);
}

/** Returns the download of the whole forest and those of its single trail maps. */
export function selectForestDownloads(state, forestId) {
  return selectDownloads(state).filter(download => download.forestId === forestId);
}
