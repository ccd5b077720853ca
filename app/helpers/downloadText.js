import i18next from 'i18next';

import { formatDate, formatMegabytes } from 'helpers/format';

/** A download without files still stores its record, so its size never reads "0.0 MB". */
export function formatDownloadSize(sizeBytes) {
  return formatMegabytes(Math.max(sizeBytes, 1));
}

/** Returns "Ready", "Downloading 62%" and so on. A failed download is named by its cause. */
export function formatDownloadStatus({ status, progress, failureReason }) {
  if (status === 'failed') {
    return i18next.t(`downloads.failures.${failureReason}.label`);
  }

  return i18next.t(`downloads.statuses.${status}`, { percent: Math.round(progress * 100) });
}

/** Returns the sentences that say what a download's status means for the visitor. */
export function describeDownload({ status, trailId, savedAt, failureReason, updateBytes }, now) {
  const values = { context: trailId ? 'trail' : undefined, date: savedAt && formatDate(savedAt, now) };

  if (status === 'ready') {
    return i18next.t('downloads.descriptions.ready', values);
  }

  if (status === 'stale') {
    return i18next.t('downloads.descriptions.stale', { ...values, size: formatDownloadSize(updateBytes) });
  }

  const key = status === 'failed' ? `downloads.failures.${failureReason}.advice` : `downloads.descriptions.${status}`;
  const description = i18next.t(key, values);

  return savedAt ? `${description} ${i18next.t('downloads.descriptions.previousVersion', values)}` : description;
}

/** Returns the `title` and `message` for a result of getRefusal. */
export function formatRefusal({ reason, requiredBytes, freeBytes }, name) {
  return {
    title: i18next.t(`downloads.failures.${reason}.label`),
    message: i18next.t(`downloads.refusals.${reason}`, {
      name,
      required: formatMegabytes(requiredBytes),
      shortfall: formatMegabytes(requiredBytes - freeBytes)
    })
  };
}
