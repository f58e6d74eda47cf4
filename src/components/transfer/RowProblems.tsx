import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, Divider } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Text } from '@/components/common/Text';
import { Sheet } from '@/components/overlay/Sheet';
import type { ParsedCollection, RowMessage } from '@/domain/collectionCsv/parseCollectionRows';
import { SPACING } from '@/theme/metrics';

import { ImportSection } from './ImportSection';

const TITLE = 'Rows to check';
const INLINE_MESSAGE_COUNT = 3;

/** Lists the rows that are not imported, and then those that are imported with a change. */
export function RowProblems({ parsed }: { parsed: ParsedCollection }): ReactElement | null {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const messages = useMemo(() => parsed.problems.concat(parsed.notices), [parsed]);
  if (messages.length === 0) return null;

  function renderMessage(message: RowMessage, index: number): ReactElement {
    return <MessageRow {...message} isImported={index >= parsed.problems.length} />;
  }

  return (
    <ImportSection title={TITLE}>
      <Card>
        {messages.slice(0, INLINE_MESSAGE_COUNT).map((message, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {renderMessage(message, index)}
          </Fragment>
        ))}
        {messages.length > INLINE_MESSAGE_COUNT && (
          <>
            <Divider />
            <Button
              label={`Show all ${messages.length}`}
              variant="link"
              onPress={() => setIsSheetOpen(true)}
            />
          </>
        )}
      </Card>
      {isSheetOpen && (
        <Sheet title={TITLE} isFullHeight onDismiss={() => setIsSheetOpen(false)}>
          <FlashList
            tabIndex={0}
            data={messages}
            renderItem={({ item, index }) => renderMessage(item, index)}
            ItemSeparatorComponent={Divider}
            contentContainerStyle={styles.list}
          />
        </Sheet>
      )}
    </ImportSection>
  );
}

function MessageRow({
  lineNumber,
  message,
  isImported,
}: RowMessage & { isImported: boolean }): ReactElement {
  return (
    <View accessible style={styles.message}>
      <Row isWrapping>
        <Text variant="code">{`Line ${lineNumber}`}</Text>
        <StatusChip
          label={isImported ? 'Adjusted' : 'Not imported'}
          tone={isImported ? 'warning' : 'accent'}
        />
      </Row>
      <Text variant="detail" color="textSecondary" numberOfLines={6}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.xs },
  message: { gap: SPACING.xs, padding: SPACING.md },
});
