import { useNavigation } from '@react-navigation/native';

import { getManual } from '@/database/repositories/manualRepository';
import { isKitOwned } from '@/database/repositories/transferRepository';
import { formatCount } from '@/domain/formatText';
import { ZIP_MIME_TYPE } from '@/platform/ZipArchiver';
import type { Services } from '@/services/Services';
import { withTemporaryDirectory } from '@/services/temporaryDirectory';
import { readCollectionCsv, writeCollectionCsv } from '@/services/transfer/collectionCsv';
import { importKitArchive } from '@/services/transfer/importKitArchive';
import { type KitArchive, openKitArchive } from '@/services/transfer/openKitArchive';
import { type ImportFile, pickImportFile } from '@/services/transfer/pickImportFile';
import { writeKitArchive } from '@/services/transfer/writeKitArchive';
import { useCollectionImportStore } from '@/stores/useCollectionImportStore';
import { requestConfirmation, showDialog, showToast } from '@/stores/useOverlayStore';

import { runLongTask } from './runLongTask';
import { useLocalMutation } from './useLocalMutation';

interface SharedKit {
  kitId: string;
  name: string;
}

/** Returns a function that opens one picker for a kit file or a collection CSV. */
export function useImportFromFile(): () => void {
  const navigation = useNavigation();

  async function previewCsv(services: Services, file: ImportFile): Promise<void> {
    const csv = await runLongTask({ title: 'Reading the file', isCancellable: false }, () =>
      readCollectionCsv(services, file),
    );
    useCollectionImportStore.setState({ csv });
    navigation.navigate('CollectionImport');
  }

  async function importKit(services: Services, file: ImportFile, directory: string): Promise<void> {
    const paths = { archivePath: file.path, targetDirectory: `${directory}/contents` };
    const archive = await runLongTask(
      { title: 'Opening the kit file', isCancellable: true },
      task => openKitArchive(services, paths, task),
    );
    if (!(await confirmRepeatedKit(services, archive))) return;
    await runLongTask({ title: `Adding ${archive.kit.name}`, isCancellable: true }, task =>
      importKitArchive(services, archive, task),
    );
    const params = { segment: 'backlog' } as const;
    navigation.navigate('Tabs', { screen: 'Collection', params }, { pop: true });
    announceImportedKit(archive);
  }

  const { mutate, isPending } = useLocalMutation({
    write: services =>
      withTemporaryDirectory(services, async directory => {
        const file = await pickImportFile(services, directory);
        if (file?.format === 'csv') await previewCsv(services, file);
        if (file?.format === 'kitArchive') await importKit(services, file, directory);
      }),
    failureTitle: 'Couldn’t import the file',
  });
  return () => {
    if (!isPending) mutate();
  };
}

/** Returns a function that shares a kit's definition as a kit file. */
export function useShareKit(): (kit: SharedKit) => void {
  const { mutate } = useLocalMutation({
    write: shareKit,
    failureTitle: 'Couldn’t share the kit',
    getStaleKeys: () => [],
  });
  return kit => mutate(kit);
}

export function useExportCollection(): () => void {
  const { mutate, isPending } = useLocalMutation({
    write: async services =>
      services.shareSheet.shareFile(await writeCollectionCsv(services), 'text/csv'),
    failureTitle: 'Couldn’t export the collection',
    getStaleKeys: () => [],
  });
  return () => {
    if (!isPending) mutate();
  };
}

async function confirmRepeatedKit({ database }: Services, { kit }: KitArchive): Promise<boolean> {
  if (!(await isKitOwned(database, kit))) return true;
  return requestConfirmation({
    title: 'Already in collection',
    message: `You already have ${kit.name}. A second copy keeps its own progress.`,
    confirmLabel: 'Add anyway',
  });
}

function announceImportedKit({ kit, notices }: KitArchive): void {
  const title = `${kit.name} added to backlog`;
  if (notices.length === 0) showToast({ message: title });
  else void showDialog({ title, message: notices.join('\n') });
}

async function shareKit(services: Services, { kitId, name }: SharedKit): Promise<void> {
  const { pages } = await getManual(services.database, kitId);
  const choice = pages.length === 0 ? 'exclude' : await askAboutPhotos(name, pages.length);
  if (choice === null) return;
  const path = await runLongTask({ title: 'Preparing the kit file', isCancellable: true }, task =>
    writeKitArchive(services, { kitId, includesManual: choice === 'include' }, task),
  );
  await services.shareSheet.shareFile(path, ZIP_MIME_TYPE);
}

function askAboutPhotos(kitName: string, pageCount: number): Promise<'include' | 'exclude' | null> {
  return showDialog({
    title: 'Include the manual photos?',
    message: `${kitName} has ${formatCount(pageCount, 'manual page')}. Without photos, the file holds the part list and no steps. Your progress and notes are never shared.`,
    choices: [
      { label: 'Share with photos', value: 'include' },
      { label: 'Share without photos', value: 'exclude' },
    ],
  });
}
