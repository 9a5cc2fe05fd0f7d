/** In place of a share sheet, text goes to the clipboard and a file is downloaded. */
export const sharing = {
  shareText: message => navigator.clipboard.writeText(message),
  shareFile: async ({fileName, mimeType, base64}) => {
    const link = document.createElement('a');
    link.href = `data:${mimeType};base64,${base64}`;
    link.download = fileName;
    link.click();
  },
  // The preview keeps no copy of a download.
  removeSharedFiles: async () => {},
};
