// Browsers have no access to the photo library.
export default {canSave: () => false};
