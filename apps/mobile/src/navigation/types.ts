import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { SlipSelection } from "../api";
import type { Period } from "../lib/dates";
import type { SaleDocument, SaleStatus } from "../store/localSale";

export type MemberTabParamList = {
  Statement: undefined;
  Slips: undefined;
  /** With `assemblyId`, the calendar opens at that assembly. */
  Assemblies: { assemblyId?: string } | undefined;
  Account: undefined;
};

export type SellerTabParamList = {
  Home: undefined;
  Sales: { status?: SaleStatus; period?: Period } | undefined;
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
  ReservationList: undefined;
  ReservationDetail: { reservationId: string };
  /** With `saleId`, the new reservation leads back into that sale's wizard. */
  NewReservation: { saleId: string } | undefined;
  /** Without `saleId`, it starts a new sale. `reservationId` is selected in the first step. */
  SaleWizard: { saleId?: string; reservationId?: string } | undefined;
  SaleDetail: { saleId: string };
  DocumentPreview: { document: SaleDocument };
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<StackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends StackParamList {}
  }
}
