import type { ComponentType } from 'react';
import type { Presentation } from '../context/PresentationContext';
import type { AccountState } from '../stores/account/accountStore';
import type { RootParams, ScreenProps } from './params';

/** One screen of the root stack. */
export type Route = {
  [Name in keyof RootParams]: {
    name: Name;
    component: ComponentType<ScreenProps<Name>>;
    /** A pushed page unless given. */
    presentation?: Exclude<Presentation, 'tab'>;
    /** The statuses in which the screen exists; it then closes on any change of status. */
    statuses?: AccountState['status'][];
  };
}[keyof RootParams];
