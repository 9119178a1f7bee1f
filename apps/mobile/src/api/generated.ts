import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "administrator",
  "assemblies",
  "bids",
  "deletion",
  "details",
  "documents",
  "health",
  "portfolio",
  "preferences",
  "reminders",
  "reservations",
  "sales",
  "sessions",
  "slips",
  "statement",
  "users",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAdministrator: build.query<GetAdministratorApiResponse, GetAdministratorApiArg>({
        query: () => ({ url: `/administrator` }),
        providesTags: ["administrator"],
      }),
      listAssemblies: build.query<ListAssembliesApiResponse, ListAssembliesApiArg>({
        query: (queryArg) => ({
          url: `/assemblies`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["assemblies"],
      }),
      getBidOffer: build.query<GetBidOfferApiResponse, GetBidOfferApiArg>({
        query: (queryArg) => ({
          url: `/bids`,
          params: {
            quotaId: queryArg,
          },
        }),
        providesTags: ["bids"],
      }),
      submitBid: build.mutation<SubmitBidApiResponse, SubmitBidApiArg>({
        query: (queryArg) => ({ url: `/bids`, method: "POST", body: queryArg }),
        invalidatesTags: ["bids"],
      }),
      cancelBid: build.mutation<CancelBidApiResponse, CancelBidApiArg>({
        query: (queryArg) => ({ url: `/bids/${queryArg}/cancel`, method: "POST" }),
        invalidatesTags: ["bids"],
      }),
      getDeletionState: build.query<GetDeletionStateApiResponse, GetDeletionStateApiArg>({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ["deletion"],
      }),
      requestDeletion: build.mutation<RequestDeletionApiResponse, RequestDeletionApiArg>({
        query: () => ({ url: `/me/deletion`, method: "POST" }),
        invalidatesTags: ["deletion"],
      }),
      getDetails: build.query<GetDetailsApiResponse, GetDetailsApiArg>({
        query: () => ({ url: `/me/details` }),
        providesTags: ["details"],
      }),
      requestProfileChange: build.mutation<RequestProfileChangeApiResponse, RequestProfileChangeApiArg>({
        query: (queryArg) => ({ url: `/me/details`, method: "PUT", body: queryArg }),
        invalidatesTags: ["details"],
      }),
      cancelProfileChange: build.mutation<CancelProfileChangeApiResponse, CancelProfileChangeApiArg>({
        query: () => ({ url: `/me/details/pending-change`, method: "DELETE" }),
        invalidatesTags: ["details"],
      }),
      uploadDocument: build.mutation<UploadDocumentApiResponse, UploadDocumentApiArg>({
        query: (queryArg) => ({ url: `/documents`, method: "POST", body: queryArg }),
        invalidatesTags: ["documents"],
      }),
      downloadDocument: build.query<DownloadDocumentApiResponse, DownloadDocumentApiArg>({
        query: (queryArg) => ({ url: `/documents/${queryArg}` }),
        providesTags: ["documents"],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      checkReadiness: build.query<CheckReadinessApiResponse, CheckReadinessApiArg>({
        query: () => ({ url: `/health/ready` }),
        providesTags: ["health"],
      }),
      listClients: build.query<ListClientsApiResponse, ListClientsApiArg>({
        query: (queryArg) => ({
          url: `/portfolio`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
            search: queryArg.search,
            filter: queryArg.filter,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["portfolio"],
      }),
      getClientStatement: build.query<GetClientStatementApiResponse, GetClientStatementApiArg>({
        query: (queryArg) => ({ url: `/portfolio/${queryArg}` }),
        providesTags: ["portfolio"],
      }),
      sendClientSlip: build.mutation<SendClientSlipApiResponse, SendClientSlipApiArg>({
        query: (queryArg) => ({ url: `/portfolio/quotas/${queryArg}/send-slip`, method: "POST" }),
        invalidatesTags: ["portfolio"],
      }),
      listPaymentPreferences: build.query<ListPaymentPreferencesApiResponse, ListPaymentPreferencesApiArg>({
        query: () => ({ url: `/payment-prefs` }),
        providesTags: ["preferences"],
      }),
      enableDigitalSlip: build.mutation<EnableDigitalSlipApiResponse, EnableDigitalSlipApiArg>({
        query: (queryArg) => ({
          url: `/payment-prefs/${queryArg.quotaId}/digital-slip`,
          method: "PUT",
          body: queryArg.digitalSlipRequest,
        }),
        invalidatesTags: ["preferences"],
      }),
      disableDigitalSlip: build.mutation<DisableDigitalSlipApiResponse, DisableDigitalSlipApiArg>({
        query: (queryArg) => ({ url: `/payment-prefs/${queryArg}/digital-slip`, method: "DELETE" }),
        invalidatesTags: ["preferences"],
      }),
      requestDirectDebit: build.mutation<RequestDirectDebitApiResponse, RequestDirectDebitApiArg>({
        query: (queryArg) => ({
          url: `/payment-prefs/${queryArg.quotaId}/direct-debit`,
          method: "PUT",
          body: queryArg.bankAccount,
        }),
        invalidatesTags: ["preferences"],
      }),
      cancelDirectDebit: build.mutation<CancelDirectDebitApiResponse, CancelDirectDebitApiArg>({
        query: (queryArg) => ({ url: `/payment-prefs/${queryArg}/direct-debit`, method: "DELETE" }),
        invalidatesTags: ["preferences"],
      }),
      listReminders: build.query<ListRemindersApiResponse, ListRemindersApiArg>({
        query: () => ({ url: `/reminders` }),
        providesTags: ["reminders"],
      }),
      listOpenGroups: build.query<ListOpenGroupsApiResponse, ListOpenGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
            minCreditValue: queryArg.minCreditValue,
            maxCreditValue: queryArg.maxCreditValue,
            minTermMonths: queryArg.minTermMonths,
            maxTermMonths: queryArg.maxTermMonths,
          },
        }),
        providesTags: ["reservations"],
      }),
      listAvailableQuotas: build.query<ListAvailableQuotasApiResponse, ListAvailableQuotasApiArg>({
        query: (queryArg) => ({
          url: `/groups/${queryArg.groupId}/quotas`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
          },
        }),
        providesTags: ["reservations"],
      }),
      reserveQuotas: build.mutation<ReserveQuotasApiResponse, ReserveQuotasApiArg>({
        query: (queryArg) => ({ url: `/reservations`, method: "POST", body: queryArg }),
        invalidatesTags: ["reservations"],
      }),
      listReservations: build.query<ListReservationsApiResponse, ListReservationsApiArg>({
        query: (queryArg) => ({
          url: `/reservations`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
            status: queryArg.status,
          },
        }),
        providesTags: ["reservations"],
      }),
      getReservation: build.query<GetReservationApiResponse, GetReservationApiArg>({
        query: (queryArg) => ({ url: `/reservations/${queryArg}` }),
        providesTags: ["reservations"],
      }),
      releaseReservation: build.mutation<ReleaseReservationApiResponse, ReleaseReservationApiArg>({
        query: (queryArg) => ({ url: `/reservations/${queryArg}/release`, method: "POST" }),
        invalidatesTags: ["reservations"],
      }),
      submitSale: build.mutation<SubmitSaleApiResponse, SubmitSaleApiArg>({
        query: (queryArg) => ({ url: `/sales`, method: "POST", body: queryArg }),
        invalidatesTags: ["sales"],
      }),
      listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
            status: queryArg.status,
            startDate: queryArg.startDate,
            endDate: queryArg.endDate,
          },
        }),
        providesTags: ["sales"],
      }),
      getSellerSummary: build.query<GetSellerSummaryApiResponse, GetSellerSummaryApiArg>({
        query: () => ({ url: `/sales/summary` }),
        providesTags: ["sales"],
      }),
      getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
        query: (queryArg) => ({ url: `/sales/${queryArg}` }),
        providesTags: ["sales"],
      }),
      resendSaleEmail: build.mutation<ResendSaleEmailApiResponse, ResendSaleEmailApiArg>({
        query: (queryArg) => ({ url: `/sales/${queryArg}/resend`, method: "POST" }),
        invalidatesTags: ["sales"],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: (queryArg) => ({ url: `/auth/login`, method: "POST", body: queryArg }),
        invalidatesTags: ["sessions"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/code`, method: "POST", body: queryArg }),
        invalidatesTags: ["sessions"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({ url: `/auth/verify`, method: "POST", body: queryArg }),
        invalidatesTags: ["sessions"],
      }),
      refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
        query: (queryArg) => ({ url: `/auth/refresh`, method: "POST", body: queryArg }),
        invalidatesTags: ["sessions"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({ url: `/auth/logout`, method: "POST", body: queryArg }),
        invalidatesTags: ["sessions"],
      }),
      listSessions: build.query<ListSessionsApiResponse, ListSessionsApiArg>({
        query: () => ({ url: `/me/sessions` }),
        providesTags: ["sessions"],
      }),
      revokeSession: build.mutation<RevokeSessionApiResponse, RevokeSessionApiArg>({
        query: (queryArg) => ({ url: `/me/sessions/${queryArg}`, method: "DELETE" }),
        invalidatesTags: ["sessions"],
      }),
      previewSlip: build.query<PreviewSlipApiResponse, PreviewSlipApiArg>({
        query: (queryArg) => ({ url: `/slips/preview`, method: "POST", body: queryArg }),
        providesTags: ["slips"],
      }),
      issueSlip: build.mutation<IssueSlipApiResponse, IssueSlipApiArg>({
        query: (queryArg) => ({ url: `/slips`, method: "POST", body: queryArg }),
        invalidatesTags: ["slips"],
      }),
      listSlips: build.query<ListSlipsApiResponse, ListSlipsApiArg>({
        query: (queryArg) => ({
          url: `/slips`,
          params: {
            page: queryArg.page,
            pageSize: queryArg.pageSize,
            status: queryArg.status,
          },
        }),
        providesTags: ["slips"],
      }),
      getSlip: build.query<GetSlipApiResponse, GetSlipApiArg>({
        query: (queryArg) => ({ url: `/slips/${queryArg}` }),
        providesTags: ["slips"],
      }),
      downloadSlipPdf: build.query<DownloadSlipPdfApiResponse, DownloadSlipPdfApiArg>({
        query: (queryArg) => ({ url: `/slips/${queryArg}/pdf` }),
        providesTags: ["slips"],
      }),
      getStatement: build.query<GetStatementApiResponse, GetStatementApiArg>({
        query: () => ({ url: `/quotas` }),
        providesTags: ["statement"],
      }),
      listInstallments: build.query<ListInstallmentsApiResponse, ListInstallmentsApiArg>({
        query: (queryArg) => ({ url: `/quotas/${queryArg}/installments` }),
        providesTags: ["statement"],
      }),
      getBalanceHistory: build.query<GetBalanceHistoryApiResponse, GetBalanceHistoryApiArg>({
        query: (queryArg) => ({ url: `/quotas/${queryArg}/balance-history` }),
        providesTags: ["statement"],
      }),
      downloadStatementPdf: build.query<DownloadStatementPdfApiResponse, DownloadStatementPdfApiArg>({
        query: (queryArg) => ({ url: `/quotas/${queryArg}/pdf` }),
        providesTags: ["statement"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({ url: `/me`, method: "PATCH", body: queryArg }),
        invalidatesTags: ["users"],
      }),
      setPassword: build.mutation<SetPasswordApiResponse, SetPasswordApiArg>({
        query: (queryArg) => ({ url: `/me/password`, method: "PUT", body: queryArg }),
        invalidatesTags: ["users"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetAdministratorApiResponse = /** status 200 OK */ Administrator;
export type GetAdministratorApiArg = void;
export type ListAssembliesApiResponse = /** status 200 OK */ AssemblyPage;
export type ListAssembliesApiArg = {
  page?: number;
  pageSize?: number;
};
export type GetBidOfferApiResponse = /** status 200 OK */ BidOffer;
export type GetBidOfferApiArg = string;
export type SubmitBidApiResponse = /** status 201 Created */ Bid;
export type SubmitBidApiArg = BidRequest;
export type CancelBidApiResponse = /** status 200 OK */ Bid;
export type CancelBidApiArg = string;
export type GetDeletionStateApiResponse = /** status 200 OK */ DeletionState;
export type GetDeletionStateApiArg = void;
export type RequestDeletionApiResponse = /** status 202 Accepted */ DeletionRequest;
export type RequestDeletionApiArg = void;
export type GetDetailsApiResponse = /** status 200 OK */ MemberDetails;
export type GetDetailsApiArg = void;
export type RequestProfileChangeApiResponse = /** status 200 OK */ MemberDetails;
export type RequestProfileChangeApiArg = ProfileChangeRequest;
export type CancelProfileChangeApiResponse = /** status 200 OK */ MemberDetails;
export type CancelProfileChangeApiArg = void;
export type UploadDocumentApiResponse = /** status 201 Created */ Document;
export type UploadDocumentApiArg = DocumentUpload;
export type DownloadDocumentApiResponse = /** status 200 OK */ Blob;
export type DownloadDocumentApiArg = string;
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = /** status 200 OK */ Readiness;
export type CheckReadinessApiArg = void;
export type ListClientsApiResponse = /** status 200 OK */ ClientPage;
export type ListClientsApiArg = {
  page?: number;
  pageSize?: number;
  search?: string;
  filter?: "all" | "overdue" | "contemplated";
  sort?: "overdue" | "name" | "newest";
};
export type GetClientStatementApiResponse = /** status 200 OK */ ClientStatement;
export type GetClientStatementApiArg = string;
export type SendClientSlipApiResponse = /** status 202 Accepted */ SlipDelivery;
export type SendClientSlipApiArg = string;
export type ListPaymentPreferencesApiResponse = /** status 200 OK */ PaymentPreferences[];
export type ListPaymentPreferencesApiArg = void;
export type EnableDigitalSlipApiResponse = /** status 200 OK */ PaymentPreferences;
export type EnableDigitalSlipApiArg = {
  quotaId: string;
  digitalSlipRequest: DigitalSlipRequest;
};
export type DisableDigitalSlipApiResponse = /** status 200 OK */ PaymentPreferences;
export type DisableDigitalSlipApiArg = string;
export type RequestDirectDebitApiResponse = /** status 200 OK */ PaymentPreferences;
export type RequestDirectDebitApiArg = {
  quotaId: string;
  bankAccount: BankAccount;
};
export type CancelDirectDebitApiResponse = /** status 200 OK */ PaymentPreferences;
export type CancelDirectDebitApiArg = string;
export type ListRemindersApiResponse = /** status 200 OK */ Reminders;
export type ListRemindersApiArg = void;
export type ListOpenGroupsApiResponse = /** status 200 OK */ GroupPage;
export type ListOpenGroupsApiArg = {
  page?: number;
  pageSize?: number;
  minCreditValue?: number;
  maxCreditValue?: number;
  minTermMonths?: number;
  maxTermMonths?: number;
};
export type ListAvailableQuotasApiResponse = /** status 200 OK */ AvailableQuotaPage;
export type ListAvailableQuotasApiArg = {
  groupId: string;
  page?: number;
  pageSize?: number;
};
export type ReserveQuotasApiResponse = /** status 201 Created */ Reservation;
export type ReserveQuotasApiArg = ReservationRequest;
export type ListReservationsApiResponse = /** status 200 OK */ ReservationPage;
export type ListReservationsApiArg = {
  page?: number;
  pageSize?: number;
  status?: "active" | "converted" | "expired" | "released";
};
export type GetReservationApiResponse = /** status 200 OK */ Reservation;
export type GetReservationApiArg = string;
export type ReleaseReservationApiResponse = /** status 200 OK */ Reservation;
export type ReleaseReservationApiArg = string;
export type SubmitSaleApiResponse = /** status 201 Created */ Sale;
export type SubmitSaleApiArg = SaleRequest;
export type ListSalesApiResponse = /** status 200 OK */ SalePage;
export type ListSalesApiArg = {
  page?: number;
  pageSize?: number;
  status?: "submitted" | "approved" | "rejected";
  startDate?: string;
  endDate?: string;
};
export type GetSellerSummaryApiResponse = /** status 200 OK */ SellerSummary;
export type GetSellerSummaryApiArg = void;
export type GetSaleApiResponse = /** status 200 OK */ Sale;
export type GetSaleApiArg = string;
export type ResendSaleEmailApiResponse = /** status 202 Accepted */ Sale;
export type ResendSaleEmailApiArg = string;
export type SignInApiResponse = /** status 200 OK */ SessionTokens;
export type SignInApiArg = SignInRequest;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = CodeRequest;
export type VerifyCodeApiResponse = /** status 200 OK */ SessionTokens;
export type VerifyCodeApiArg = CodeVerification;
export type RefreshSessionApiResponse = /** status 200 OK */ SessionTokens;
export type RefreshSessionApiArg = RefreshRequest;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = RefreshRequest;
export type ListSessionsApiResponse = /** status 200 OK */ SessionList;
export type ListSessionsApiArg = void;
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = string;
export type PreviewSlipApiResponse = /** status 200 OK */ SlipPreview;
export type PreviewSlipApiArg = SlipPreviewRequest;
export type IssueSlipApiResponse = /** status 201 Created */ Slip;
export type IssueSlipApiArg = SlipRequest;
export type ListSlipsApiResponse = /** status 200 OK */ SlipPage;
export type ListSlipsApiArg = {
  page?: number;
  pageSize?: number;
  status?: "issued" | "paid" | "expired" | "cancelled";
};
export type GetSlipApiResponse = /** status 200 OK */ Slip;
export type GetSlipApiArg = string;
export type DownloadSlipPdfApiResponse = /** status 200 OK */ Blob;
export type DownloadSlipPdfApiArg = string;
export type GetStatementApiResponse = /** status 200 OK */ Statement;
export type GetStatementApiArg = void;
export type ListInstallmentsApiResponse = /** status 200 OK */ Installment[];
export type ListInstallmentsApiArg = string;
export type GetBalanceHistoryApiResponse = /** status 200 OK */ BalanceHistory;
export type GetBalanceHistoryApiArg = string;
export type DownloadStatementPdfApiResponse = /** status 200 OK */ Blob;
export type DownloadStatementPdfApiArg = string;
export type GetUserApiResponse = /** status 200 OK */ User;
export type GetUserApiArg = void;
export type UpdateUserApiResponse = unknown;
export type UpdateUserApiArg = UserUpdate;
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = PasswordChange;
export type Administrator = {
  name: string;
  cnpj: string;
  address: string;
  phone: string;
  email: string;
  privacyPolicyUrl: string;
};
export type Error = {
  code:
    | "bad_request"
    | "bid_already_submitted"
    | "bid_assembly_changed"
    | "bid_assembly_not_scheduled"
    | "bid_cutoff_passed"
    | "bid_key_reused"
    | "bid_maximum_too_low"
    | "bid_not_found"
    | "bid_percent_too_high"
    | "bid_percent_too_low"
    | "bid_quota_not_active"
    | "bid_quota_overdue"
    | "client_email_missing"
    | "client_not_found"
    | "code_attempts_exceeded"
    | "code_expired"
    | "current_password_required"
    | "database_unavailable"
    | "details_unchanged"
    | "direct_debit_exists"
    | "document_id_reused"
    | "document_not_found"
    | "document_storage_full"
    | "document_too_large"
    | "documents_unavailable"
    | "group_not_found"
    | "group_not_open"
    | "idempotency_key_reused"
    | "installments_not_payable"
    | "internal_error"
    | "invalid_acceptance_time"
    | "invalid_credentials"
    | "invalid_session"
    | "method_not_allowed"
    | "not_enough_quotas"
    | "not_found"
    | "nothing_to_pay"
    | "payload_too_large"
    | "quota_not_found"
    | "quota_not_payable"
    | "quotas_not_reserved"
    | "quotas_taken"
    | "rate_limited"
    | "required_documents_missing"
    | "reservation_id_reused"
    | "reservation_not_active"
    | "reservation_not_found"
    | "resource_busy"
    | "role_required"
    | "sale_id_reused"
    | "sale_not_found"
    | "sale_rejected"
    | "session_not_found"
    | "slip_amount_changed"
    | "slip_amount_too_large"
    | "slip_not_found"
    | "slip_not_payable"
    | "unsupported_document_type"
    | "validation_failed"
    | "wrong_code"
    | "wrong_password";
  message: string;
  details: {
    [key: string]: unknown;
  };
};
export type Award = {
  quotaNumber: number;
  bidPercent: string | null | null;
};
export type Assembly = {
  id: string;
  groupCode: string;
  date: string;
  bidCutoff: string;
  groupId: string;
  location: string;
  /** location, if it is an http(s) address. */
  onlineUrl: string | null;
  status: "scheduled" | "held";
  /** awards as pt-BR text, once held. */
  resultText: string | null;
  /** An award by draw has no bidPercent. */
  awards: Award[];
};
export type AssemblyPage = {
  nextPage: number | null;
  items: Assembly[];
};
export type NextAssembly = {
  id: string;
  groupCode: string;
  date: string;
  bidCutoff: string;
};
export type Bid = {
  id: string;
  quotaId: string;
  assemblyId: string;
  assemblyDate: string;
  protocolNumber: string;
  percent: string;
  valueCents: number;
  status: "submitted" | "cancelled" | "winner" | "lost";
  isCancellable: boolean;
  createdAt: string;
  cancelledAt: string | null;
  paidAt: string | null;
};
export type BidTerms = {
  assembly: NextAssembly | null;
  submittedBid: Bid | null;
  minPercent: string;
  maxPercent: string;
  /** The error code that a submission would get now. */
  blockingReason:
    | (
        | "bid_quota_not_active"
        | "bid_quota_overdue"
        | "bid_assembly_not_scheduled"
        | "bid_cutoff_passed"
        | "bid_already_submitted"
        | "bid_maximum_too_low"
        | null
      )
    | (
        | "bid_quota_not_active"
        | "bid_quota_overdue"
        | "bid_assembly_not_scheduled"
        | "bid_cutoff_passed"
        | "bid_already_submitted"
        | "bid_maximum_too_low"
        | null
      );
};
export type WinningPercent = {
  date: string;
  percent: string;
};
export type BidOffer = {
  terms: BidTerms;
  /** The lowest winner of each recent assembly. */
  winningPercents: WinningPercent[];
  /** The quota's newest 100 bids. */
  bids: Bid[];
};
export type BidRequest = {
  quotaId: string;
  /** The assembly that the member saw. */
  assemblyId: string;
  percent: string;
  idempotencyKey: string;
};
export type DeletionRequest = {
  id: string;
  protocolNumber: string;
  status: "received" | "done";
  createdAt: string;
};
export type DeletionState = {
  openRequest: DeletionRequest | null;
};
export type Address = {
  cep: string;
  street: string;
  number: string;
  complement: string;
  district: string;
  city: string;
  uf: string;
};
export type ContactDetails = {
  email: string;
  phone: string;
  maritalStatus:
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null)
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null);
  address: Address;
};
export type ProfileChange = {
  id: string;
  status: "pending" | "applied" | "rejected";
  payload: ContactDetails;
  rejectReason: string | null;
  createdAt: string;
  decidedAt: string | null;
};
export type MemberDetails = {
  name: string;
  cpf: string;
  email: string;
  phone: string;
  maritalStatus:
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null)
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null);
  address: Address | null;
  latestChange: ProfileChange | null;
};
export type ProfileChangeRequest = {
  payload: ContactDetails;
  /** Required to change the e-mail. */
  password?: string;
};
export type Document = {
  id: string;
  kind: "id_front" | "id_back" | "address_proof" | "other";
  filename: string;
  mime: "image/jpeg" | "image/png" | "application/pdf";
  sizeBytes: number;
};
export type DocumentUpload = {
  /** Generated by the app for each file, and repeated in a retry. */
  id: string;
  kind: "id_front" | "id_back" | "address_proof" | "other";
  file: Blob;
};
export type Readiness = {
  isDatabaseAvailable: boolean;
  isRedisAvailable: boolean;
};
export type ClientQuota = {
  id: string;
  groupCode: string;
  number: number;
  status: "available" | "reserved" | "sold" | "active" | "contemplated" | "cancelled" | "paid_off";
};
export type ClientSummary = {
  id: string;
  name: string;
  quotas: ClientQuota[];
  isOverdue: boolean;
  overdueTotal: number;
};
export type ClientCounts = {
  all: number;
  overdue: number;
  contemplated: number;
};
export type ClientPage = {
  nextPage: number | null;
  items: ClientSummary[];
  counts: ClientCounts;
};
export type Client = {
  id: string;
  name: string;
  cpf: string;
  email: string | null;
  phone: string | null;
};
export type AccountPosition = {
  quotaCount: number;
  creditValue: number;
  paidAmount: number;
  outstandingBalance: number;
  overdueTotal: number;
};
export type Composition = {
  amount: number;
  commonFund: number;
  adminFee: number;
  reserveFund: number;
};
export type Plan = {
  creditValue: number;
  termMonths: number;
  adminFeePct: string;
  reserveFundPct: string;
  total: Composition;
  installment: Composition;
  lastInstallment: number;
};
export type LineItem = {
  installmentId: string;
  seq: number;
  dueDate: string;
  amount: number;
  fee: number;
  interest: number;
  total: number;
  daysOverdue: number;
};
export type Quota = {
  id: string;
  groupId: string;
  groupCode: string;
  number: number;
  status: "available" | "reserved" | "sold" | "active" | "contemplated" | "cancelled" | "paid_off";
  contemplatedAt: string | null;
  plan: Plan;
  outstandingBalance: number;
  paidAmount: number;
  paidCount: number;
  percentPaid: string;
  /** What a winning bid took off one installment. */
  bidCredit: number;
  /** The last unpaid due date, or the payoff date. */
  endDate: string;
  nextInstallment: LineItem | null;
  overdueCount: number;
  /** Includes late charges up to today. */
  overdueTotal: number;
  percentOverdue: string;
  paymentUnderReview: number;
};
export type Statement = {
  today: string;
  position: AccountPosition;
  quotas: Quota[];
  nextAssembly: NextAssembly | null;
};
export type ClientStatement = {
  client: Client;
  statement: Statement;
};
export type SlipSummary = {
  id: string;
  quotaId: string;
  groupCode: string;
  quotaNumber: number;
  type: "open" | "balance" | "anticipation" | "first";
  status: "issued" | "paid" | "expired" | "cancelled";
  amount: number;
  dueDate: string;
  issuedAt: string;
  paidAt: string | null;
};
export type SlipDelivery = {
  recipient: string;
  slips: SlipSummary[];
};
export type BankAccount = {
  bankCode: string;
  branch: string;
  account: string;
  accountDigit: string;
};
export type PaymentPreferences = {
  quotaId: string;
  groupCode: string;
  quotaNumber: number;
  digitalSlip: boolean;
  slipEmail: string | null;
  debitStatus: "none" | "requested" | "active" | "refused";
  bankAccount: BankAccount | null;
  debitRefusalReason: string | null;
  debitChangedAt: string | null;
};
export type DigitalSlipRequest = {
  slipEmail: string;
};
export type DueReminder = {
  /** The same in every response, even if the event is rescheduled. */
  id: string;
  /** Can be in the past. */
  fireAt: string;
  /** The end of the due date, or the bid cutoff. */
  expiresAt: string;
  groupCode: string;
  quotaId: string;
  quotaNumber: number;
  dueDate: string;
  isDirectDebitActive: boolean;
};
export type AssemblyReminder = {
  /** The same in every response, even if the event is rescheduled. */
  id: string;
  /** Can be in the past. */
  fireAt: string;
  /** The end of the due date, or the bid cutoff. */
  expiresAt: string;
  groupCode: string;
  assemblyId: string;
  date: string;
  bidCutoff: string;
};
export type Reminders = {
  due: DueReminder[];
  assembly: AssemblyReminder[];
};
export type Group = {
  id: string;
  code: string;
  status: "forming" | "active" | "closed";
  startDate: string;
  plan: Plan;
};
export type GroupAvailability = {
  group: Group;
  availableCount: number;
};
export type GroupPage = {
  nextPage: number | null;
  items: GroupAvailability[];
};
export type QuotaReference = {
  id: string;
  number: number;
};
export type AvailableQuotaPage = {
  nextPage: number | null;
  items: QuotaReference[];
};
export type ReservationQuota = {
  id: string;
  number: number;
  /** Only a reserved quota can enter a sale. */
  status: "reserved" | "sold" | "released";
  reservedUntil: string;
};
export type Reservation = {
  id: string;
  status: "active" | "converted" | "expired" | "released";
  createdAt: string;
  expiresAt: string;
  group: Group;
  quotas: ReservationQuota[];
};
export type ReservationRequest = {
  /** Generated by the app, and repeated in a retry. */
  id: string;
  groupId: string;
  quantity?: number;
  quotaIds?: string[];
};
export type ReservationPage = {
  nextPage: number | null;
  items: Reservation[];
};
export type SaleClient = {
  email: string;
  phone: string;
  maritalStatus:
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null)
    | ("single" | "married" | "civil_union" | "divorced" | "widowed" | null);
  address: Address;
  name: string;
  cpf: string;
};
export type Sale = {
  id: string;
  status: "submitted" | "approved" | "rejected";
  clientName: string;
  groupCode: string;
  quotas: QuotaReference[];
  totalCreditValue: number;
  /** failed from the first failed attempt; cancelled if the sale was rejected first. */
  emailStatus: "queued" | "sent" | "failed" | "cancelled";
  createdAt: string;
  proposalNumber: string;
  reservationId: string;
  group: Group;
  client: SaleClient;
  documents: Document[];
  firstSlips: SlipSummary[];
  acceptedAt: string;
  decidedAt: string | null;
  rejectReason: string | null;
  emailRecipient: string;
  emailSentAt: string | null;
};
export type SaleRequest = {
  /** Generated by the app, and repeated in a retry. */
  id: string;
  reservationId: string;
  quotaIds: string[];
  documentIds: string[];
  client: SaleClient;
  /** When the client signed. */
  acceptedAt: string;
};
export type SaleSummary = {
  id: string;
  status: "submitted" | "approved" | "rejected";
  clientName: string;
  groupCode: string;
  quotas: QuotaReference[];
  totalCreditValue: number;
  /** failed from the first failed attempt; cancelled if the sale was rejected first. */
  emailStatus: "queued" | "sent" | "failed" | "cancelled";
  createdAt: string;
};
export type SalePage = {
  nextPage: number | null;
  items: SaleSummary[];
};
export type SellerSummary = {
  monthStartDate: string;
  /** Of this month's submitted and approved sales. */
  creditSold: number;
  clientCount: number;
  activeReservationCount: number;
};
export type User = {
  id: string;
  cpf: string;
  name: string;
  email: string;
  roles: ("member" | "seller")[];
  sellerCode: string | null;
  biometricEnabled: boolean;
  hasPassword: boolean;
};
export type SessionTokens = {
  accessToken: string;
  refreshToken: string;
  user: User;
};
export type SignInRequest = {
  identifier: string;
  password: string;
  deviceName: string;
};
export type CodeRequest = {
  identifier: string;
};
export type CodeVerification = {
  identifier: string;
  code: string;
  deviceName: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type Session = {
  id: string;
  deviceName: string;
  createdAt: string;
  refreshedAt: string;
};
export type SessionList = {
  currentSessionId: string;
  sessions: Session[];
};
export type SlipBreakdown = {
  upcomingCount: number;
  upcomingAmount: number;
  overdueCount: number;
  overdueAmount: number;
  principal: number;
  fee: number;
  interest: number;
};
export type SlipQuote = {
  amount: number;
  dueDate: string;
  items: LineItem[];
  breakdown: SlipBreakdown;
  endDate: string;
  /** Null when the slip pays the quota off. */
  newEndDate: string | null;
};
export type SlipPreview = {
  quote: SlipQuote;
  replacedSlips: SlipSummary[];
  clearingSlips: SlipSummary[];
  isDirectDebitActive: boolean;
};
export type SlipSelection = {
  type: "open" | "balance" | "anticipation";
  /** For type open. The default is the overdue installments and the next one. */
  installmentIds?: string[];
  /** For type anticipation. The default is every future installment. */
  installmentCount?: number;
};
export type SlipPreviewRequest = {
  quotaId: string;
  selection: SlipSelection;
};
export type Beneficiary = {
  name: string;
  cnpj: string;
};
export type Slip = {
  id: string;
  quotaId: string;
  groupCode: string;
  quotaNumber: number;
  type: "open" | "balance" | "anticipation" | "first";
  status: "issued" | "paid" | "expired" | "cancelled";
  amount: number;
  dueDate: string;
  issuedAt: string;
  paidAt: string | null;
  providerRef: string;
  installmentIds: string[];
  items: LineItem[];
  breakdown: SlipBreakdown;
  beneficiary: Beneficiary;
  cancelReason:
    | ("replaced" | "installments_changed" | "contract_ended" | "bank_rejected" | "underpaid" | null)
    | ("replaced" | "installments_changed" | "contract_ended" | "bank_rejected" | "underpaid" | null);
  bankRejection: string | null;
  /** Null unless the status is issued. */
  typeableLine: string | null;
  /** Null unless the status is issued. */
  barcode: string | null;
  /** Null unless the status is issued. */
  pdfUrl: string | null;
};
export type SlipRequest = {
  quotaId: string;
  selection: SlipSelection;
  expectedAmount: number;
  idempotencyKey: string;
};
export type SlipPage = {
  nextPage: number | null;
  items: SlipSummary[];
};
export type Installment = {
  id: string;
  seq: number;
  dueDate: string;
  amount: number;
  paidAt: string | null;
  status: "open" | "overdue" | "paid" | "anticipated";
};
export type BalancePoint = {
  date: string;
  amount: number;
};
export type BalanceHistory = {
  actual: BalancePoint[];
  projected: BalancePoint[];
};
export type UserUpdate = {
  biometricEnabled: boolean;
};
export type PasswordChange = {
  currentPassword?: string | null;
  newPassword: string;
};
export const {
  useGetAdministratorQuery,
  useListAssembliesQuery,
  useGetBidOfferQuery,
  useSubmitBidMutation,
  useCancelBidMutation,
  useGetDeletionStateQuery,
  useRequestDeletionMutation,
  useGetDetailsQuery,
  useRequestProfileChangeMutation,
  useCancelProfileChangeMutation,
  useUploadDocumentMutation,
  useDownloadDocumentQuery,
  useCheckHealthQuery,
  useCheckReadinessQuery,
  useListClientsQuery,
  useGetClientStatementQuery,
  useSendClientSlipMutation,
  useListPaymentPreferencesQuery,
  useEnableDigitalSlipMutation,
  useDisableDigitalSlipMutation,
  useRequestDirectDebitMutation,
  useCancelDirectDebitMutation,
  useListRemindersQuery,
  useListOpenGroupsQuery,
  useListAvailableQuotasQuery,
  useReserveQuotasMutation,
  useListReservationsQuery,
  useGetReservationQuery,
  useReleaseReservationMutation,
  useSubmitSaleMutation,
  useListSalesQuery,
  useGetSellerSummaryQuery,
  useGetSaleQuery,
  useResendSaleEmailMutation,
  useSignInMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useListSessionsQuery,
  useRevokeSessionMutation,
  usePreviewSlipQuery,
  useIssueSlipMutation,
  useListSlipsQuery,
  useGetSlipQuery,
  useDownloadSlipPdfQuery,
  useGetStatementQuery,
  useListInstallmentsQuery,
  useGetBalanceHistoryQuery,
  useDownloadStatementPdfQuery,
  useGetUserQuery,
  useUpdateUserMutation,
  useSetPasswordMutation,
} = injectedRtkApi;
