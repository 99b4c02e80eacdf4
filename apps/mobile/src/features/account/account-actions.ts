import {
  deleteMeEndpoint,
  exportAccountEndpoint,
  exportLogsEndpoint,
} from '@muster/core/accounts/endpoints';
import type { ApiClient } from '@muster/core/api/endpoint';
import type { TextFile } from '../../ports/files';
import { selectToday } from '../../store/app-slice';
import type { AppThunk } from '../../store/types';

type ExportFormat = 'json' | 'csv';

async function fetchExport(api: ApiClient, format: ExportFormat, date: string): Promise<TextFile> {
  if (format === 'csv') {
    const { csv } = await api.request(exportLogsEndpoint, {});
    return { name: `muster-logs-${date}.csv`, mimeType: 'text/csv', content: csv };
  }
  const content = JSON.stringify(await api.request(exportAccountEndpoint, {}));
  return { name: `muster-${date}.json`, mimeType: 'application/json', content };
}

/** Sends the queue first, so that the file holds what was saved offline. */
export function exportData(format: ExportFormat): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { api, ports, synchronize }) => {
    await synchronize();
    await ports.shareFile(await fetchExport(api, format, selectToday(getState())));
  };
}

/** Never queued: the phone is erased only after the server has confirmed. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api, endSession }) => {
    await api.request(deleteMeEndpoint, {});
    await endSession('account_deleted');
  };
}
