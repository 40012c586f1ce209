import type { StandInServices } from '../services';

export interface PanelProps {
  standIns: StandInServices;
  closeDevTools(): void;
}
