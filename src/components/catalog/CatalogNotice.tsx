import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/ThemeContext';

interface CatalogNoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
}

/** Explains why a preview has no contents. Unlike `EmptyState`, it scrolls with the cover. */
export function CatalogNotice({ icon, title, message }: CatalogNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.circle}>
        <Icon icon={icon} color="accentText" size={28} strokeWidth={1.75} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs, padding: SPACING.xl },
  circle: { padding: SPACING.base, borderRadius: RADIUS.full, backgroundColor: colors.tint },
}));
