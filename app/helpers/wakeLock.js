/** Counts the holders of `keepAwake`, which is a single switch, so that one holder's release does not end another's. */
export function createWakeLock(keepAwake) {
  let holderCount = 0;

  /** Keeps the screen on until the returned function is called. */
  function acquire() {
    holderCount++;
    keepAwake.activate();

    return function release() {
      holderCount--;
      if (holderCount === 0) {
        keepAwake.deactivate();
      }
    };
  }

  return { acquire };
}
