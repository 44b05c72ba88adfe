import { createContext, type ReactNode } from 'react';

/** What every screen of a role shows, whatever the screen is. */
export type ScreenChrome = {
  /** Banners under the header. */
  notices?: ReactNode;
  /** The control at the right of a pushed screen's header. */
  headerAction?: ReactNode;
};

export const ScreenChromeContext = createContext<ScreenChrome>({});
