export class StorageFull extends Error {
  constructor() {
    super('Not enough storage');
  }
}

export class StorageCorrupt extends Error {}

export class NewerDatabase extends Error {
  constructor() {
    super(
      'These scenes were saved by a newer Threepeg. Update the app to open them.',
    );
  }
}

export class PhotoAccessDenied extends Error {
  constructor() {
    super(
      'Threepeg is not allowed to add to Photos. You can allow it in the device’s settings.',
    );
  }
}
