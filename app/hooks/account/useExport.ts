import { useMutation } from '@tanstack/react-query';
import { format as formatDate } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { exportAccountCallable } from '../../../models/account';
import { callFunction } from '../../api/callFunction';
import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import type { ExportFile } from '../../services/account/fileExporter';
import { createMatchCsv, getCsvDelimiter } from '../../services/account/matchCsv';
import { selectOwnMatches } from '../../stores/matches/selectors';

const EXPORT_TIMEOUT_MS = 300_000;

export function useExport() {
  const { t } = useTranslation('account');
  const { backend, fileExporter, getLanguageTags } = useServices();
  const { account, deviceData, matches } = useStores();

  async function createJson(): Promise<string> {
    const { userId } = account.getState();
    const server =
      userId &&
      (await callFunction(backend, exportAccountCallable, {}, { timeoutMs: EXPORT_TIMEOUT_MS }));
    const phone = await deviceData.exportData(userId);
    return JSON.stringify({ exportedAt: new Date().toISOString(), server, phone }, null, 2);
  }

  function createCsv(): string {
    return createMatchCsv(
      selectOwnMatches(matches.getState()),
      getCsvDelimiter(getLanguageTags()[0]),
      t,
    );
  }

  return useMutation({
    async mutationFn(format: ExportFile['format']) {
      const content = format === 'json' ? await createJson() : createCsv();
      await fileExporter.shareFile({
        name: `rallyline-${formatDate(Date.now(), 'yyyy-MM-dd')}`,
        format,
        content,
      });
    },
  });
}
