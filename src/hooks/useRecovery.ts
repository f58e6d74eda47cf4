import { useQueryClient } from '@tanstack/react-query';

import { ZIP_MIME_TYPE } from '@/platform/ZipArchiver';
import { archiveDatabaseFiles } from '@/services/startup/recovery';
import { showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useLocalMutation } from './useLocalMutation';
import { reopenCollection } from './useStartup';

interface RecoveryActions {
  retryStartup(): void;
  exportDatabaseFiles(): void;
  isBusy: boolean;
}

export function useRecoveryActions(): RecoveryActions {
  const queryClient = useQueryClient();

  const retry = useLocalMutation({
    failureTitle: 'Couldn’t open your collection',
    getStaleKeys: () => [],
    write: async services => {
      await services.closeDatabase();
      const startup = await reopenCollection(queryClient);
      if (startup?.failure) showToast({ tone: 'error', message: 'It still doesn’t open.' });
    },
  });

  const databaseExport = useLocalMutation({
    failureTitle: 'Couldn’t export the files',
    getStaleKeys: () => [],
    write: async services => {
      const archivePath = await runLongTask(
        { title: 'Packing the files', isCancellable: false },
        task => archiveDatabaseFiles(services, task),
      );
      await services.shareSheet.shareFile(archivePath, ZIP_MIME_TYPE);
    },
  });

  return {
    retryStartup: () => retry.mutate(),
    exportDatabaseFiles: () => databaseExport.mutate(),
    isBusy: retry.isPending || databaseExport.isPending,
  };
}
