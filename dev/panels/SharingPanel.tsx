import { useState } from 'react';
import { Button, Card, ListGroup, ListRow, Text, TextField } from '../../app/components/common';
import type { PanelProps } from './panelProps';

export function SharingPanel({ standIns, closeDevTools }: PanelProps) {
  const [url, setUrl] = useState('');
  const sharedText = standIns.calls.sharedTexts.at(-1);

  function openUrl() {
    closeDevTools();
    standIns.incomingLinks.openUrl(url);
  }

  return (
    <>
      <ListGroup title="Permissions" footnote="Applies when Scan QR or Courts next opens.">
        <ListRow
          title="Deny camera and location"
          trailing={null}
          onPress={() =>
            [standIns.qrScanner, standIns.location].forEach((permission) =>
              permission.setGranted(false),
            )
          }
        />
        <ListRow
          title="Allow camera and location"
          trailing={null}
          onPress={() =>
            [standIns.qrScanner, standIns.location].forEach((permission) =>
              permission.setGranted(true),
            )
          }
        />
      </ListGroup>
      {sharedText && (
        <Card>
          <Text variant="secondaryStrong">Last text sent to the share sheet</Text>
          <Text selectable>{sharedText}</Text>
        </Card>
      )}
      <TextField
        label="Open a link as if tapped"
        value={url}
        onChangeText={setUrl}
        autoCapitalize="none"
        trailing={<Button variant="text" isCompact label="Open" onPress={openUrl} />}
      />
    </>
  );
}
