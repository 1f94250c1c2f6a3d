import {errorCodes, saveDocuments} from '@react-native-documents/picker';

export function ignoreDismissal(error) {
  if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
}

// saveDocuments reports a failed write in its result instead of rejecting.
export async function saveDocument(uri, options) {
  const [{error}] = await saveDocuments({sourceUris: [uri], ...options});
  if (error) throw new Error(error);
}
