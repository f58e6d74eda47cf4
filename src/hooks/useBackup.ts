import { useQueryClient } from '@tanstack/react-query';
import prettyBytes from 'pretty-bytes';
import { useEffect, useState } from 'react';

import { UserFacingError } from '@/domain/UserFacingError';
import { ZIP_MIME_TYPE } from '@/platform/ZipArchiver';
import { MAX_BACKUP_BYTE_COUNT } from '@/services/backup/backupFormat';
import { createBackup } from '@/services/backup/createBackup';
import { readBackup, type ValidatedBackup } from '@/services/backup/readBackup';
import { restoreBackup } from '@/services/backup/restoreBackup';
import {
  type BackupContents,
  getBackupContents,
  getRestoreLosses,
  type RestoreLosses,
} from '@/services/backup/restorePreview';
import type { Services } from '@/services/Services';
import { recoverFromBackup } from '@/services/startup/recovery';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { hideUndoToast, showDialog, showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useLocalMutation } from './useLocalMutation';
import { reopenCollection } from './useStartup';

export interface RestoreConfirmation {
  contents: BackupContents;
  /** Null when the phone's database cannot be read. */
  losses: RestoreLosses | null;
  resolve(isConfirmed: boolean): void;
}

export interface RestoreFlow {
  startRestore(): void;
  /** Present while the builder is being asked. */
  confirmation: RestoreConfirmation | null;
}

export function useExportBackup(): () => void {
  const { mutate, isPending } = useLocalMutation({
    failureTitle: 'Couldn’t export the backup',
    getStaleKeys: () => [],
    write: async services => {
      const { archivePath, missingPhotoCount } = await runLongTask(
        { title: 'Making your backup', isCancellable: true },
        task => createBackup(services, task),
      );
      if (missingPhotoCount > 0) {
        await showDialog({
          title: 'Some photos are missing',
          message: 'They are no longer on this phone. The backup holds everything else.',
          dismissLabel: 'Continue',
        });
      }
      await services.shareSheet.shareFile(archivePath, ZIP_MIME_TYPE);
    },
  });
  return () => {
    if (!isPending) mutate();
  };
}

/** `isRecovery` says that the phone's database is unusable, so that a new one must replace it. */
export function useRestoreBackup({ isRecovery }: { isRecovery: boolean }): RestoreFlow {
  const queryClient = useQueryClient();
  const [confirmation, setConfirmation] = useState<RestoreConfirmation | null>(null);
  // An unanswered confirmation would keep the mutation, and its extracted files, forever.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);

  async function confirmRestore(services: Services, backup: ValidatedBackup): Promise<boolean> {
    const contents = getBackupContents(backup);
    const losses = isRecovery ? null : await getRestoreLosses(services.database, backup);
    const isConfirmed = await new Promise<boolean>(resolve =>
      setConfirmation({ contents, losses, resolve }),
    );
    setConfirmation(null);
    return isConfirmed;
  }

  const { mutate, isPending } = useLocalMutation({
    failureTitle: 'Couldn’t restore the backup',
    getStaleKeys: () => [],
    write: services =>
      withTemporaryDirectory(services, async directory => {
        const backup = await pickBackup(services, directory);
        if (backup === null || !(await confirmRestore(services, backup))) return;
        hideUndoToast();
        await runLongTask({ title: 'Restoring your backup', isCancellable: false }, async task => {
          await (isRecovery ? recoverFromBackup : restoreBackup)(services, backup, task);
          await reopenCollection(queryClient);
        });
        showToast({ tone: 'success', message: 'Backup restored' });
      }),
  });

  function startRestore(): void {
    if (!isPending) mutate();
  }
  return { startRestore, confirmation };
}

/** Resolves with null when the builder closes the picker. */
async function pickBackup(services: Services, directory: string): Promise<ValidatedBackup | null> {
  return withTemporaryDirectory(services, async targetDirectory => {
    const result = await services.documentPicker.pickDocument({
      types: ['zip'],
      maxByteCount: MAX_BACKUP_BYTE_COUNT,
      targetDirectory,
    });
    if (result.status === 'cancelled') return null;
    if (result.status === 'too_large') {
      throw new UserFacingError(`A backup can be up to ${prettyBytes(MAX_BACKUP_BYTE_COUNT)}.`);
    }
    return runLongTask({ title: 'Checking the backup', isCancellable: true }, task =>
      readBackup(services, { archivePath: result.document.path, directory }, task),
    );
  });
}
