// An export context holds what a format needs to write its file:
//   services, readStrokes(drawingId)
//   outputPath, tempDirectory
//   signal, onProgress(fraction)

// React Native's AbortSignal has no throwIfAborted().
export function throwIfAborted(signal) {
  if (signal.aborted) throw new Error('The export signal was aborted.');
}

// Returns two contexts that report into [0, boundary] and [boundary, 1].
export const splitProgress = (context, boundary) => [
  {
    ...context,
    onProgress: (fraction) => context.onProgress(fraction * boundary),
  },
  {
    ...context,
    onProgress: (fraction) =>
      context.onProgress(boundary + fraction * (1 - boundary)),
  },
];

// Returns [renderContext, writerContext]. A zip or video writer that uses
// temporary files starts its own work only after the last image is rendered.
export const splitProgressWithWriter = (context, {usesTempFiles}) =>
  splitProgress(context, usesTempFiles ? 0.85 : 1);
