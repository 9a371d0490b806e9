import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { PersonDraft, RelativeRole } from "./entities";
import type { TreeSubject } from "./tree";

export type NetworksStackParams = {
  NetworkList: undefined;
  Search: undefined;
  Graph: { networkId: string };
  Profile: { networkId: string; personId: string };
  /** Without `personId`, the tree is around "me", or else the person with the most roles. */
  Tree: { networkId: string; personId?: string };
  People: { networkId: string };
  Groups: { networkId: string };
  /** Lists the people of the Graph's highlight. */
  HighlightedPeople: { networkId: string; title: string };
  Insights: { networkId: string };
};

export type SettingsStackParams = {
  Settings: undefined;
  Appearance: undefined;
};

export type TabParams = {
  NetworksTab: NavigatorScreenParams<NetworksStackParams>;
  SettingsTab: NavigatorScreenParams<SettingsStackParams>;
};

/** The tabs, and the modals that cover them. */
export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  NetworkEditor: { networkId?: string };
  /**
   * With `mergedPersonId`, the editor opens on the combined draft of the two people. With
   * `recoveredDraft`, it opens on the values that it held when Android ended the app.
   */
  PersonEditor: {
    networkId: string;
    personId?: string;
    mergedPersonId?: string;
    recoveredDraft?: PersonDraft;
  };
  /** `photoIndex` counts from the main photo. */
  PhotoViewer: { networkId: string; personId: string; photoIndex: number };
  ConnectionEditor: { networkId: string; aId: string; bId: string };
  /** A new group gets `personIds` as its members. Without them, the user picks its members next. */
  GroupEditor: { networkId: string; groupId?: string; personIds?: string[]; name?: string };
  GroupMembers: { networkId: string; groupId: string };
  TypeEditor: { typeId?: string };
  ContactsImport: { networkId: string };
  FileImport: { networkId: string };
  Export: { networkId: string };
  /** Without `tree`, the picture is of the Graph. */
  Picture: { networkId: string; tree?: TreeSubject };
  FindPath: { networkId: string; sourceId?: string };
  /** With `relativeRole`, everyone who is picked becomes that to the person. */
  ConnectTo: { networkId: string; personId: string; relativeRole?: RelativeRole };
  ConnectPairs: { networkId: string; personIds: string[] };
  CopyPeople: { networkId: string; personIds: string[] };
  Merge: { networkId: string; personId: string };
  Backup: undefined;
  Restore: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type NetworksScreenProps<Name extends keyof NetworksStackParams> = CompositeScreenProps<
  NativeStackScreenProps<NetworksStackParams, Name>,
  RootScreenProps<"Tabs">
>;

export type SettingsScreenProps<Name extends keyof SettingsStackParams> = CompositeScreenProps<
  NativeStackScreenProps<SettingsStackParams, Name>,
  RootScreenProps<"Tabs">
>;
