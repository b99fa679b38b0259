export function createLocalFile(blob, name) {
  return {
    uri: URL.createObjectURL(blob),
    name,
    type: blob.type,
    sizeBytes: blob.size,
  };
}

export async function fetchBlob(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) {
    const error = new Error(`GET ${url} returned status ${response.status}`);
    throw Object.assign(error, { status: response.status });
  }
  return response.blob();
}
