import { createContext, type ReactNode } from 'react';

/**
 * Warnings and toasts. A sheet is a native window above the app, so it draws
 * them again to keep them in sight.
 */
export const TopLayerContext = createContext<ReactNode>(null);
