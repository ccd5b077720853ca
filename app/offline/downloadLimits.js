import { BYTES_PER_MB } from 'config/constants';
import { FAILURE_REASONS } from 'offline/downloadError';

const MAX_DOWNLOAD_BYTES = 150 * BYTES_PER_MB;
const STORAGE_RESERVE_BYTES = 50 * BYTES_PER_MB;

/**
 * Returns why a download of sizeBytes must not start, or null when it may. missingBytes is smaller than sizeBytes for
 * a retry or an update, whose stored bytes already count against freeBytes.
 */
export function getRefusal({ sizeBytes, missingBytes = sizeBytes, freeBytes }) {
  const requiredBytes = missingBytes + STORAGE_RESERVE_BYTES;

  if (sizeBytes > MAX_DOWNLOAD_BYTES) {
    return { reason: FAILURE_REASONS.sizeLimit, requiredBytes, freeBytes };
  }

  if (freeBytes < requiredBytes) {
    return { reason: FAILURE_REASONS.storage, requiredBytes, freeBytes };
  }

  return null;
}
