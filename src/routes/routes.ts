import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Feature } from '@/core/document/plans/features';

export type UpgradeReason = Feature | 'controllerLimit';

export type TabRoutes = {
  /** `message` is shown once, for example after a link to an unknown controller. */
  Library: { message: string } | undefined;
  Connections: undefined;
  Guides: undefined;
  Plans: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewController: undefined;
  /** Play, the DAW Surface or the Grid Launcher. `companionId` shows a second one beside it. */
  Surface: { controllerId: string; companionId?: string };
  Editor: { controllerId: string };
  Presets: { controllerId: string };
  SetLists: { controllerId: string };
  Notes: { controllerId: string };
  TemplateSettings: { controllerId: string };
  ControllerConnections: { controllerId: string };
  Remote: { controllerId: string };
  /** Without `destinationId`, it sets up the default MIDI destination. */
  ConnectionSetup: { controllerId: string; destinationId?: string };
  Monitor: { controllerId?: string };
  /** Plans, opened from a lock. It returns to the previous screen after a purchase. */
  Upgrade: { reason: UpgradeReason };
  /** Without `showsNextStep`, the reader came from a task and returns to it with Back. */
  Guide: { guideId: string; showsNextStep?: boolean };
  /** `uri` is a file that another app handed over. */
  Import: { uri?: string } | undefined;
  Licenses: undefined;
};

export type StackScreenProps<TName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  TName
>;
