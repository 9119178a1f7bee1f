import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SlipSelection } from "../api";

export type MemberTabParamList = {
  Statement: undefined;
  Slips: undefined;
  /** With `assemblyId`, the calendar opens at that assembly. */
  Assemblies: { assemblyId?: string } | undefined;
  Account: undefined;
};

export type SellerTabParamList = {
  Portfolio: undefined;
  Account: undefined;
};

type CodeParams = { identifier: string; purpose: "signIn" | "setPassword" };

export type StackParamList = {
  Lock: undefined;
  SignIn: undefined;
  CodeRequest: CodeParams;
  CodeEntry: CodeParams;

  ChangePassword: undefined;
  Devices: undefined;
  Deletion: undefined;

  MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
  /** With `clientId`, a seller reads that client's quota. */
  QuotaDetail: { quotaId: string; clientId?: string };
  GenerateSlip: { quotaId: string; type: SlipSelection["type"] };
  SlipDetail: { slipId: string };
  BidOffer: { quotaId: string };
  Details: undefined;
  PaymentPreferences: undefined;
  DirectDebit: { quotaId: string };

  SellerTabs: NavigatorScreenParams<SellerTabParamList> | undefined;
  ClientStatement: { clientId: string };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackParamList {}
  }
}
