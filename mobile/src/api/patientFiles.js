/* global btoa */
import {ApiError} from './errors';

export const FILE_KINDS = {
  report: {extension: 'pdf', mimeType: 'application/pdf'},
  sessions: {extension: 'csv', mimeType: 'text/csv'},
};

const convertToBinaryString = buffer =>
  Array.from(new Uint8Array(buffer), byte => String.fromCharCode(byte)).join(
    '',
  );

/**
 * An error response also arrives as bytes. It is parsed here, so that a 401
 * still refreshes the token. The server writes its JSON in ASCII.
 */
const createBodyDecoder = mimeType => (buffer, headers) => {
  const contentType = headers.get('Content-Type') ?? '';
  if (contentType.startsWith('application/json')) {
    return JSON.parse(convertToBinaryString(buffer));
  }
  return contentType.startsWith(mimeType)
    ? btoa(convertToBinaryString(buffer))
    : null;
};

/** Resolves to the content, in base64, of the patient's file of `fileKind`. */
export const downloadPatientFile = async (
  api,
  {patientId, fileKind, params},
) => {
  const {extension, mimeType} = FILE_KINDS[fileKind];
  const base64 = await api.get(
    `/patients/${patientId}/${fileKind}.${extension}`,
    {
      params,
      responseType: 'arraybuffer',
      transformResponse: createBodyDecoder(mimeType),
    },
  );
  // Another type of content came from a proxy or a captive portal.
  if (typeof base64 !== 'string') {
    throw new ApiError({
      code: 'unreachable',
      detail: `The response body is not ${mimeType}.`,
    });
  }
  return base64;
};
