import { createContext } from 'react';

export type Presentation = 'tab' | 'page' | 'sheet' | 'fullScreen';

/** How the navigator presents the current screen, which decides its header and safe areas. */
export const PresentationContext = createContext<Presentation>('page');
