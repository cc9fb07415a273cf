/** Returns the list of `{photoUrls, files}` that an uploaded `media` changes, under its name. */
export function appendAttachment({ photoUrls, files }, media, mediaType) {
  return mediaType === 'file' ? { files: [...files, media] } : { photoUrls: [...photoUrls, media.url] };
}
