import {isInMovablePart} from '../scene/registration';

// Below this, repainting on every frame is fast enough, and sharper.
const MIN_STROKE_COUNT = 150;

// Appends the layer for a peg drag. A large drawing's dragged strokes move onto
// it, to be painted once and then transformed as an image. Otherwise it is empty.
// `pegDrag` is {drawingId, matrix} in paper units, or undefined.
export function appendDragLayer(layers, pegDrag) {
  const isDraggedCel = ({drawing}) => drawing.id === pegDrag?.drawingId;
  const sourceLayer = layers.find(({cels}) => cels.some(isDraggedCel));
  if (!sourceLayer) return [...layers, {cels: []}];

  const cel = sourceLayer.cels.find(isDraggedCel);
  const isDragged = (stroke) => isInMovablePart(cel.drawing, stroke);
  const staticCel = {
    ...cel,
    strokes: cel.strokes.filter((stroke) => !isDragged(stroke)),
  };
  const staticLayers = layers.map((layer) => ({
    ...layer,
    cels: layer.cels.map((other) => (other === cel ? staticCel : other)),
  }));
  const dragLayer = {
    cels: [{...cel, strokes: cel.strokes.filter(isDragged)}],
    opacity: sourceLayer.opacity,
    transform: pegDrag.matrix,
  };
  return [...staticLayers, dragLayer];
}

export const shouldDragAsImage = (scene, pegDrag) =>
  scene.strokes[pegDrag?.drawingId]?.length >= MIN_STROKE_COUNT;
