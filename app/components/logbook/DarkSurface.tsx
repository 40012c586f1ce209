import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ColorsContext, darkColors } from '../../config/theme';

interface DarkSurfaceProps {
  children: ReactNode;
}

/** Keeps a screen dark in both themes, as photos are best seen. */
export function DarkSurface({ children }: DarkSurfaceProps) {
  return (
    <ColorsContext value={darkColors}>
      <StatusBar style="light" />
      {children}
    </ColorsContext>
  );
}
