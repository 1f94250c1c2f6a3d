// An edit needs strokes that are still on disk. The editor loads them and tries again.
export default class InkNotLoaded extends Error {
  constructor(drawingIds) {
    super('The drawing has not been loaded.');
    this.drawingIds = drawingIds;
  }
}
