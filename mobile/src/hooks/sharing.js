import {useMutation} from '@tanstack/react-query';
import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {FILE_KINDS, downloadPatientFile} from '../api/patientFiles';
import {useApi} from '../context/DeviceContext';
import {useServices} from '../context/ServicesContext';
import {getTranslator} from '../locales';
import {getLocalDate} from '../schedule/dates';

/** Returns `text` as ASCII words joined by hyphens, which any file system and URL accept. */
const convertToSlug = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^A-Za-z0-9]+/g, '-');

/**
 * Returns a mutation that downloads the file of `fileKind` and opens the share
 * sheet. It takes {startDate, endDate}, or {} for the whole record.
 */
export const useSharePatientFile = (patient, fileKind) => {
  const {t} = useTranslation();
  const api = useApi();
  const {sharing} = useServices();
  const {extension, mimeType} = FILE_KINDS[fileKind];

  return useMutation({
    mutationFn: async period => {
      const base64 = await downloadPatientFile(api, {
        patientId: patient.id,
        fileKind,
        params: {...period, utcOffsetMinutes: moment().utcOffset()},
      });
      const name = t(`records.${fileKind}.fileName`, {
        name: patient.displayName,
        date: period.endDate ?? getLocalDate(),
      });
      const fileName = `${convertToSlug(name)}.${extension}`;
      await sharing.shareFile({fileName, mimeType, base64});
    },
  });
};

/** Returns a mutation that shares the invite code, in the patient's language. */
export const useShareInvite = ({language, inviteCode, inviteExpiresAt}) => {
  const {sharing} = useServices();
  return useMutation({
    mutationFn: () =>
      sharing.shareText(
        getTranslator(language).t('patientDetail.invite.message', {
          code: inviteCode,
          date: moment(inviteExpiresAt).locale(language).format('LL'),
        }),
      ),
  });
};
