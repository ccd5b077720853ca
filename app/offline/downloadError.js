export const FAILURE_REASONS = {
  network: 'network',
  server: 'server',
  verification: 'verification',
  storage: 'storage',
  sizeLimit: 'sizeLimit',
  withdrawn: 'withdrawn',
  missingFiles: 'missingFiles'
};

export class DownloadError extends Error {
  /** @param {string} reason A value of FAILURE_REASONS, which selects the message that the visitor sees. */
  constructor(reason, message, refusal = null) {
    super(message);
    this.name = 'DownloadError';
    this.reason = reason;
    this.refusal = refusal;
  }
}
