function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** The ways for a response body to end after its last byte. */
export const ENDINGS = {
  complete: controller => controller.close(),
  socketError: controller => controller.error(new Error('Download interrupted.')),
  stall: () => new Promise(() => {})
};

/** Answers `request` with `file`, honouring a Range header. The body ends by `ending` at the offset endBytes. */
export function createMediaResponse(file, request, options = {}) {
  const { chunkBytes = 100_000, chunkDelayMs = 1, endBytes = file.sizeBytes, ending = ENDINGS.complete } = options;
  const range = /^bytes=(\d+)-$/.exec(request.headers.get('Range'));
  let offsetBytes = range ? Number(range[1]) : 0;

  async function pull(controller) {
    await waitForDelay(chunkDelayMs);

    if (offsetBytes >= endBytes) {
      return ending(controller);
    }

    controller.enqueue(file.bytes.slice(offsetBytes, Math.min(offsetBytes + chunkBytes, endBytes)));
    offsetBytes += chunkBytes;
  }

  return new Response(new ReadableStream({ pull }), { status: range ? 206 : 200 });
}

/** Returns an interceptor for the fake API that answers requests for `file` by createMediaResponse. */
export function interceptFile(file, options) {
  return (url, request) => url.pathname === file.url && createMediaResponse(file, request, options);
}
