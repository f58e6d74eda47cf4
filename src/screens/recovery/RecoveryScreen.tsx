import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { Banner } from '@/components/common/Banner';
import { Card, Divider } from '@/components/common/Card';
import { HeroSurface } from '@/components/common/HeroSurface';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { PrimaryButton } from '@/components/common/PrimaryButton';
import { Row } from '@/components/common/Row';
import { Screen, ScreenFooter } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Text } from '@/components/common/Text';
import { Wordmark } from '@/components/hub/Wordmark';
import { RestoreSheet } from '@/components/settings/RestoreSheet';
import { useRestoreBackup } from '@/hooks/useBackup';
import { useRecoveryActions } from '@/hooks/useRecovery';
import type { StartupFailure } from '@/services/startup/openCollection';

import { FAILURE_DESCRIPTIONS } from './failureDescriptions';

export function RecoveryScreen({ failure }: { failure: StartupFailure }): ReactElement {
  const { icon, title, message } = FAILURE_DESCRIPTIONS[failure.cause];
  const { retryStartup, exportDatabaseFiles, isBusy } = useRecoveryActions();
  const { startRestore, confirmation } = useRestoreBackup({ isRecovery: true });

  return (
    <Screen>
      <Wordmark />
      <ScrollContent>
        <HeroSurface>
          <Row>
            <Icon icon={icon} color="onHero" size={40} strokeWidth={1.5} />
          </Row>
          <Text role="heading" variant="display" color="onHero" isCompact>
            {title}
          </Text>
          <Text color="onHero">{message}</Text>
        </HeroSurface>
        <Banner icon={ShieldCheck} tone="success" message="Nothing was deleted or reset." />
        <Card>
          <ListRow
            label="Restore backup"
            description="Replaces everything on this phone"
            icon={ArchiveRestore}
            disabled={isBusy}
            onPress={startRestore}
          />
          <Divider />
          <ListRow
            label="Export database files"
            description="A copy as it is, to keep or to repair"
            icon={Share}
            disabled={isBusy}
            onPress={exportDatabaseFiles}
          />
        </Card>
        {failure.technicalDetail !== undefined && (
          <Text variant="counter" color="textSecondary" selectable isCentered>
            {failure.technicalDetail}
          </Text>
        )}
      </ScrollContent>
      {failure.cause !== 'unfinished_restore' && (
        <ScreenFooter>
          <PrimaryButton
            label="Try again"
            icon={RotateCw}
            disabled={isBusy}
            onPress={retryStartup}
          />
        </ScreenFooter>
      )}
      {confirmation && <RestoreSheet {...confirmation} />}
    </Screen>
  );
}
