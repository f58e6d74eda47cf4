import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

const STATEMENTS = [
  { icon: Search, text: 'What you search for goes to the catalog server, which doesn’t log it.' },
  { icon: Share, text: 'Backups and other exports leave only when you share them yourself.' },
  { icon: Smartphone, text: 'An iPhone’s own device backup includes Sprueline’s data.' },
];

export function PrivacyCard(): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <Row style={styles.headline}>
        <Icon icon={ShieldCheck} color="successText" size={28} strokeWidth={1.75} />
        <Text variant="subheading" color="successText" style={styles.text}>
          No data leaves the device except catalog downloads.
        </Text>
      </Row>
      <View style={styles.statements}>
        {STATEMENTS.map(({ icon, text }) => (
          <Row key={text} style={styles.statement}>
            <Icon icon={icon} color="textSecondary" size={18} />
            <Text variant="detail" color="textSecondary" style={styles.text}>
              {text}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  headline: { columnGap: SPACING.md, padding: SPACING.base, backgroundColor: colors.success },
  statements: { gap: SPACING.md, padding: SPACING.base, paddingLeft: SPACING.lg },
  statement: { alignItems: 'flex-start', columnGap: SPACING.base + 2 },
  text: { flex: 1 },
}));
