/** Streams a file from the media directory. `no-cache` makes an HTTP cache ask, and so authorize, every time. */
export function sendStoredFile(response, { path, name, contentType, isAttachment }) {
  if (isAttachment) response.attachment(name);
  response.set({ 'Content-Type': contentType, 'Cache-Control': 'private, no-cache' });
  response.sendFile(path, { dotfiles: 'allow' });
}
