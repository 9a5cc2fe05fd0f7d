import {AxiosError} from 'axios';

import {createClient} from './client';
import {downloadPatientFile} from './patientFiles';

const encodeText = text => [...text].map(character => character.charCodeAt(0));

const downloadReport = ({status = 200, contentType, bytes}) => {
  const adapter = async config => {
    const headers = {'Content-Type': contentType};
    const response = {
      config,
      status,
      headers,
      data: new Uint8Array(bytes).buffer,
    };
    if (status >= 400) {
      throw new AxiosError(
        `Status ${status}`,
        'ERR_BAD_REQUEST',
        config,
        null,
        response,
      );
    }
    return response;
  };
  const client = createClient({httpOptions: {adapter}, deviceId: 'device-1'});
  return downloadPatientFile(client, {patientId: 'rosa', fileKind: 'report'});
};

it('resolves to the bytes in base64', async () => {
  const download = downloadReport({
    contentType: 'application/pdf',
    bytes: [0, 128, 255],
  });

  await expect(download).resolves.toBe('AID/');
});

it('keeps the status and code of an error response', async () => {
  const download = downloadReport({
    status: 401,
    contentType: 'application/json',
    bytes: encodeText('{"code": "invalid_token", "detail": "Expired."}'),
  });

  await expect(download).rejects.toMatchObject({
    status: 401,
    code: 'invalid_token',
  });
});

it('treats the page of a captive portal as no response', async () => {
  const download = downloadReport({
    contentType: 'text/html',
    bytes: encodeText('<html>'),
  });

  await expect(download).rejects.toMatchObject({code: 'unreachable'});
});
