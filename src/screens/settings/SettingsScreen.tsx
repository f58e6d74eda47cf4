import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Eraser from 'lucide-react-native/icons/eraser';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sun from 'lucide-react-native/icons/sun';
import Table from 'lucide-react-native/icons/table';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/common/Card';
import { ListRow, SwitchRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionTitle } from '@/components/common/SectionTitle';
import { TabHeader } from '@/components/common/TabHeader';
import { Text } from '@/components/common/Text';
import { Wordmark } from '@/components/hub/Wordmark';
import { BackupCard } from '@/components/settings/BackupCard';
import { PrivacyCard } from '@/components/settings/PrivacyCard';
import { RestoreSheet } from '@/components/settings/RestoreSheet';
import { StorageChart } from '@/components/settings/StorageChart';
import { ThemePicker } from '@/components/settings/ThemePicker';
import { useRestoreBackup } from '@/hooks/useBackup';
import { usePreference } from '@/hooks/usePreferences';
import { useClearCatalogCache } from '@/hooks/useSettings';
import { useExportCollection } from '@/hooks/useTransfer';
import { APP_VERSION } from '@/services/appVersion';
import { SPACING } from '@/theme/metrics';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { startRestore, confirmation } = useRestoreBackup({ isRecovery: false });
  const exportCollection = useExportCollection();
  const clearCatalogCache = useClearCatalogCache();
  const [keepsScreenAwake, setKeepsScreenAwake] = usePreference('keepsScreenAwake');

  return (
    <Screen isTab>
      <TabHeader title="Settings" />
      <ScrollContent>
        <BackupCard />
        <Card>
          <ListRow
            label="Restore backup"
            description="Replaces everything on this phone"
            icon={ArchiveRestore}
            onPress={startRestore}
          />
          <Divider />
          <ListRow
            label="Export collection as CSV"
            description="Your kit list, for a spreadsheet"
            icon={Table}
            onPress={exportCollection}
          />
        </Card>

        <SectionTitle title="Display" />
        <Card>
          <ThemePicker />
          <Divider />
          <SwitchRow
            label="Keep screen awake"
            description="While parts or a manual are open"
            icon={Sun}
            isOn={keepsScreenAwake}
            onChange={setKeepsScreenAwake}
          />
        </Card>

        <SectionTitle title="Storage" />
        <Card>
          <StorageChart />
          <Divider />
          <ListRow
            label="Clear catalog cache"
            description="Your kits and their manuals stay"
            icon={Eraser}
            accessory={null}
            onPress={clearCatalogCache}
          />
        </Card>

        <SectionTitle title="Privacy" />
        <PrivacyCard />

        <SectionTitle title="About" />
        <Card>
          <ListRow
            label="Open-source licences"
            icon={ScrollText}
            onPress={() => navigation.navigate('Licenses')}
          />
        </Card>
        <View style={styles.footer}>
          <Wordmark />
          <Text variant="detail" color="textSecondary" isCentered style={styles.version}>
            {`Version ${APP_VERSION}`}
          </Text>
        </View>
      </ScrollContent>
      {confirmation && <RestoreSheet {...confirmation} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignSelf: 'center' },
  version: { marginTop: -SPACING.sm },
});
