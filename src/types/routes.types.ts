import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Motion } from '../../domain/drive/drive.types';
import type { Side } from '../../domain/outbox/reportForm';
import type { Bounds } from '../../domain/maps/bounds';
import type { Check } from '../../domain/records/check';
import type { ComplaintSubject } from '../../domain/records/suggestion';

export type TabRoutes = {
  Drive: undefined;
  CheckList: undefined;
  CheckMap: { bounds: Bounds } | undefined;
  Preferences: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CheckDetail: { checkId: string };
  ReportCheck: {
    /** Where the car was at the tap. */
    heldAt: Motion | null;
    tappedAt: number;
    /** A one-tap report that the form replaces. */
    takenOver?: { side: Side };
  };
  AmendReport: { check: Check };
  CorrectCamera: { camera: Check };
  /** With `thenReturn`, signing in leads back to the screen beneath. */
  Account: { thenReturn: boolean } | undefined;
  Suggestion: { subject: ComplaintSubject } | undefined;
  About: undefined;
  Moderation: undefined;
  EditCamera: { camera: Check } | undefined;
  ModeratedCheck: { checkId: string };
  ModeratedUser: { userId: string };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
