export async function pickDocuments(fileTransfer) {
  const documents = await fileTransfer.pickDocuments();
  return documents.map((document) => ({ ...document, mediaType: 'file' }));
}
