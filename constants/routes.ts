// The screens and their parameters: three tabs inside one stack.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { HighlightTerm } from '../core/text/highlight';

export type TabRoutes = { Workspace: undefined; Queue: undefined; Settings: undefined };

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Item: { itemId: string; terms?: readonly HighlightTerm[] };
  ItemText: { itemId: string; terms: readonly HighlightTerm[] };
  Picture: { uri: string; title: string };
  Barcode: { itemId: string };
  Bundle: { bundleId: string };
  Review: undefined;
  Tags: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;
