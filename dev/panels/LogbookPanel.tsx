import { useStore } from 'zustand';

import { ListGroup, SwitchRow } from '../../app/components/common';
import type { PanelProps } from './panelProps';

const SWITCHES = [
  ['isUploadFailing', 'Uploads fail'],
  ['isCameraDenied', 'Camera denied'],
  ['isLibraryDenied', 'Photo library denied'],
  ['isInstagramInstalled', 'Instagram installed'],
] as const;

export function LogbookPanel({ standIns: { photoSettings } }: PanelProps) {
  const settings = useStore(photoSettings);
  return (
    <ListGroup
      title="Photos"
      footnote="The browser preview picks drawn sample photos and shares no image. Reopen a match to apply a permission."
    >
      {SWITCHES.map(([name, title]) => (
        <SwitchRow
          key={name}
          title={title}
          value={settings[name]}
          onChange={(value) => photoSettings.setState({ [name]: value })}
        />
      ))}
    </ListGroup>
  );
}
