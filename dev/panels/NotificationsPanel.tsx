import { useStore } from 'zustand';
import { ListGroup, ListRow, SwitchRow } from '../../app/components/common';
import type { PanelProps } from './panelProps';

export function NotificationsPanel({ standIns: { push } }: PanelProps) {
  const { permission, shownMessages } = useStore(push.store);
  return (
    <ListGroup
      title="System alerts"
      footnote="Alerts that the app raises are listed here. Tap one to open it."
    >
      <SwitchRow
        title="Permission granted"
        value={permission === 'granted'}
        onChange={(isGranted) =>
          push.store.setState({ permission: isGranted ? 'granted' : 'denied' })
        }
      />
      {shownMessages.map(({ notification, title, body }, index) => (
        <ListRow
          key={index}
          title={title}
          subtitle={body ?? undefined}
          onPress={() => push.open(notification)}
        />
      ))}
    </ListGroup>
  );
}
