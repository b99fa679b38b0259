const UPLOAD_BASE_TIMEOUT_MS = 60_000;
// 20 KB/s: the slowest connection on which an upload still finishes.
const MIN_UPLOAD_BYTES_PER_MS = 20;

export function uploadMedia(http, { uploadPart, sizeBytes }) {
  const formData = new FormData();
  formData.append('file', uploadPart);
  return http.post('/media', formData, {
    timeoutMs: UPLOAD_BASE_TIMEOUT_MS + sizeBytes / MIN_UPLOAD_BYTES_PER_MS,
  });
}

export function getMediaSource(http, key, size) {
  return {
    url: http.buildUrl(`/media/${key}`, { size }),
    headers: http.authHeaders,
  };
}
