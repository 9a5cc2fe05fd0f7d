/* global btoa */
export const FILE_KINDS = {
  report: {extension: 'pdf', mimeType: 'application/pdf'},
  sessions: {extension: 'csv', mimeType: 'text/csv'},
};

const convertToBinaryString = buffer =>
  Array.from(new Uint8Array(buffer), byte => String.fromCharCode(byte)).join(
    '',
  );

/**
 * A refusal also arrives as bytes. It is parsed here, so that a 401 still
 * refreshes the token. The server writes its JSON in ASCII.
 */
const createBodyDecoder = mimeType => (buffer, headers) => {
  const contentType = headers['content-type'] ?? '';
  if (contentType.startsWith('application/json')) {
    return JSON.parse(convertToBinaryString(buffer));
  }
  if (!contentType.startsWith(mimeType)) {
    throw new Error(`Content-Type is "${contentType}", not ${mimeType}.`);
  }
  return btoa(convertToBinaryString(buffer));
};

/** Resolves to the content, in base64, of the patient's file of `fileKind`. */
export const downloadPatientFile = (api, {patientId, fileKind, params}) => {
  const {extension, mimeType} = FILE_KINDS[fileKind];
  return api.get(`/patients/${patientId}/${fileKind}.${extension}`, {
    params,
    responseType: 'arraybuffer',
    transformResponse: createBodyDecoder(mimeType),
  });
};
