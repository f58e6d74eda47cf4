import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Wrench from 'lucide-react-native/icons/wrench';

import type { StartupFailureCause } from '@/services/startup/openCollection';

interface FailureDescription {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const FAILURE_DESCRIPTIONS: Record<StartupFailureCause, FailureDescription> = {
  corrupt: {
    icon: DatabaseZap,
    title: 'Your collection’s file is damaged',
    message: 'Restore a backup to carry on. Export the damaged file first if you want to keep it.',
  },
  newer_version: {
    icon: CircleArrowUp,
    title: 'Your collection needs a newer Sprueline',
    message: 'A newer version saved it. Update the app, and it opens just as you left it.',
  },
  failed_migration: {
    icon: Wrench,
    title: 'Your collection couldn’t be updated',
    message: 'This version needs to prepare it first. Free some storage, then try again.',
  },
  unreadable: {
    icon: HardDrive,
    title: 'Your collection couldn’t be opened',
    message: 'The phone couldn’t read its file. Free some storage or restart it, then try again.',
  },
  unfinished_restore: {
    icon: ArchiveRestore,
    title: 'The restore didn’t finish',
    message: 'Restore the backup again to carry on. Your earlier file is kept until that works.',
  },
};
