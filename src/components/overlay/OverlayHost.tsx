import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { PercentBar } from '@/components/common/ProgressBar';
import {
  closeDialog,
  closeMenu,
  type DialogRequest,
  type MenuRequest,
  type TaskProgress,
  useOverlayStore,
} from '@/stores/useOverlayStore';
import { SPACING } from '@/theme/metrics';

import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { Toast } from './Toast';

/** Draws sheets, dialogs and toasts above `children`. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const isCovered = useOverlayStore(state => state.modalIds.length > 0);
  return (
    <Portal.Host>
      <View
        accessibilityElementsHidden={isCovered}
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        collapsable={false}
        style={styles.content}
      >
        {children}
      </View>
      <RequestedOverlays />
    </Portal.Host>
  );
}

function RequestedOverlays(): ReactElement {
  const { menu, dialog, taskProgress, toast } = useOverlayStore();
  return (
    <>
      {menu && <MenuSheet {...menu} />}
      {taskProgress && <ProgressDialog {...taskProgress} />}
      {dialog && <ChoiceDialog {...dialog} />}
      {toast && <Toast key={toast.message} toast={toast} />}
    </>
  );
}

function MenuSheet({ title, items }: MenuRequest): ReactElement {
  return (
    <Sheet title={title} onDismiss={closeMenu}>
      <View style={styles.menu}>
        {items.map(({ onPress, ...item }) => (
          <ListRow
            key={item.label}
            {...item}
            accessory={null}
            onPress={() => {
              closeMenu();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

function dismissDialog(): void {
  closeDialog(null);
}

function ChoiceDialog({ title, message, choices = [], dismissLabel }: DialogRequest): ReactElement {
  return (
    <Dialog title={title} message={message} onDismiss={dismissDialog}>
      {choices.map(({ label, value, isDestructive }, index) => {
        const variant = index === 0 ? 'filled' : 'outlined';
        return (
          <Button
            key={value}
            label={label}
            variant={isDestructive ? 'destructive' : variant}
            onPress={() => closeDialog(value)}
          />
        );
      })}
      <Button
        label={dismissLabel ?? (choices.length > 0 ? 'Cancel' : 'OK')}
        onPress={dismissDialog}
      />
    </Dialog>
  );
}

function ProgressDialog({
  title,
  detail,
  completedFraction,
  onCancel,
}: TaskProgress): ReactElement {
  return (
    <Dialog title={title} message={detail}>
      <PercentBar label={title} percent={Math.floor(completedFraction * 100)} />
      {onCancel && <Button label="Cancel" style={styles.cancel} onPress={onCancel} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  cancel: { marginTop: SPACING.md },
  menu: { marginHorizontal: -SPACING.md },
});
