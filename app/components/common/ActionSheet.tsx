import { useRef } from 'react';
import { Platform } from 'react-native';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  subtitle?: string;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionSheetProps {
  isVisible: boolean;
  title: string;
  /** A false entry is left out, so that an action can be conditional. */
  actions: (SheetAction | false)[];
  onClose(): void;
}

/** A menu that closes itself before it runs the chosen action. Keep it mounted while it closes. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const pendingAction = useRef<SheetAction | null>(null);

  function runPendingAction() {
    pendingAction.current?.onPress();
    pendingAction.current = null;
  }

  function selectAction(action: SheetAction) {
    pendingAction.current = action;
    sheetProps.onClose();
    // iOS can't present an alert or another sheet until this one is dismissed.
    if (Platform.OS !== 'ios') runPendingAction();
  }

  return (
    <Sheet {...sheetProps} onDismiss={runPendingAction}>
      <ListGroup>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.subtitle}
                icon={action.icon}
                isDestructive={action.isDestructive}
                trailing={null}
                onPress={() => selectAction(action)}
              />
            ),
        )}
      </ListGroup>
    </Sheet>
  );
}
