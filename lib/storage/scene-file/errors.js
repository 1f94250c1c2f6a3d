// Why a file cannot be opened, or a scene saved as one. Its message is written for the animator.
export class SceneFileError extends Error {}

export class DamagedFile extends SceneFileError {
  constructor() {
    super('The file is damaged. Try another copy of it.');
  }
}

export class NotASceneFile extends SceneFileError {
  constructor() {
    super(
      'This is not a scene file. Choose one that was made with Save Scene File.',
    );
  }
}
