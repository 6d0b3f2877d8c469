import type { ReactNode } from 'react';
import { CrashBoundary } from '../components/common/CrashBoundary';

interface Screen {
  navigation: { canGoBack(): boolean; goBack(): void };
  children: ReactNode;
}

export const crashLayout = ({ navigation, children }: Screen) => (
  <CrashBoundary
    onBack={navigation.canGoBack() ? navigation.goBack : undefined}
  >
    {children}
  </CrashBoundary>
);
