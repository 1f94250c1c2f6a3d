// Estimates the compressed size of `imageCount` images that hold `lineLength`
// canvas units of line in total. Each format's `model` is fitted to line
// drawings; bench/export.bench.js prints estimated and actual sizes.
export default function estimateImageBytes(
  model,
  plan,
  {imageCount, lineLength},
) {
  if (imageCount === 0) return model.bytesPerImage;
  const pixelCount = plan.width * plan.height * imageCount;
  const lineBytes = lineLength * plan.renderScale * model.bytesPerLinePixel;
  // Dense lines overlap, so their size approaches a limit.
  const saturation = lineBytes / (pixelCount * model.maxBytesPerPixel);
  return (
    imageCount * model.bytesPerImage +
    pixelCount * model.bytesPerBlankPixel +
    lineBytes / (1 + saturation)
  );
}
