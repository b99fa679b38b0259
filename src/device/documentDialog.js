import { errorCodes } from '@react-native-documents/picker';

// Returns the document that pick() or saveDocuments() resolves with, or null
// when the user cancels the dialog.
export async function getDialogResult(dialogPromise) {
  try {
    const [document] = await dialogPromise;
    return document;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
