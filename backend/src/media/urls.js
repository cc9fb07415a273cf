export const MEDIA_URL_PREFIX = '/media/';

export function toMediaUrl(mediaId) {
  return MEDIA_URL_PREFIX + mediaId;
}

export function toMediaId(mediaUrl) {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}
