import { useEffect, useState } from 'react';
import { ignoreError } from '../services/asyncTasks';
import { useDevice } from './useDevice';
import { useUserServices } from './useServices';

// Returns `storeAttachment(localFile)`, which resolves to a StoredFile for a
// draft, or rejects with the code `storage_full`.
export function useStoreAttachment() {
  return useUserServices().attachmentFiles.storeAttachment;
}

// Returns null while the uri loads, and for an attachment with no stored file.
export function useAttachmentUri(attachment) {
  const { files } = useDevice();
  const path = attachment?.path;
  const [resolvedFile, setResolvedFile] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (path) {
      files
        .getFileUri(path)
        .then(uri => isCurrent && setResolvedFile({ path, uri }), ignoreError);
    }
    return () => {
      isCurrent = false;
    };
  }, [files, path]);

  return path && resolvedFile?.path === path ? resolvedFile.uri : null;
}
