import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { FormProvider, useForm, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DecisionNotice } from "./DecisionNotice";
import {
  buildDetailsSchema,
  buildFormValues,
  type DetailsValues,
  type EditableDetails,
  isEmailChanged,
} from "./formValues";
import { useDetailsCache } from "./useDetailsCache";
import { type MemberDetails, useRequestProfileChangeMutation } from "../../api";
import { toApiError } from "../../api/errors";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { DetailRow } from "../../components/DetailRow";
import { AddressFields, ContactFields } from "../../components/form/ContactFields";
import { FormPasswordField } from "../../components/form/FormPasswordField";
import { UnsavedChangesGuard } from "../../components/form/UnsavedChangesGuard";
import { ActionBar } from "../../components/layout/ActionBar";
import { FormContent } from "../../components/layout/ScrollContent";
import { SectionHeader } from "../../components/SectionHeader";
import { ErrorNotice } from "../../components/states/ErrorNotice";
import { StatusLabel } from "../../components/StatusBadge";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSnackbar } from "../../hooks/useSnackbar";
import { formatCpf } from "../../lib/masks";

function IdentityCard({ details }: { details: MemberDetails }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <DetailRow label={t("details.name")} value={details.name} />
      <DetailRow label={t("fields.cpf")} value={formatCpf(details.cpf)} />
      <StatusLabel icon="lock-outline" tone="neutral" label={t("details.readOnly")} />
    </Card>
  );
}

function EmailChangePassword({ registeredEmail }: { registeredEmail: string }): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<DetailsValues>();
  const email = useWatch({ control, name: "email" });

  return (
    isEmailChanged(email, registeredEmail) && (
      <FormPasswordField
        control={control}
        name="password"
        label={t("details.password")}
        hint={t("details.passwordHint")}
      />
    )
  );
}

interface DetailsFormProps {
  details: MemberDetails;
  initialDetails: EditableDetails;
  notice: ReactNode;
}

export function DetailsForm({ details, initialDetails, notice }: DetailsFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { showSuccess } = useSnackbar();
  const { storeDetails } = useDetailsCache();
  const [requestChange] = useRequestProfileChangeMutation();

  const form = useForm({
    resolver: zodResolver(buildDetailsSchema(details.email)),
    values: buildFormValues(initialDetails),
    // A refetch updates only the fields that the member has not edited.
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Object.keys(form.formState.dirtyFields).length > 0;

  async function submitChange({ password, ...payload }: DetailsValues): Promise<void> {
    const request = isEmailChanged(payload.email, details.email) ? { payload, password } : { payload };
    try {
      storeDetails(await requestChange(request).unwrap());
      showSuccess(t("details.submitted"));
    } catch (error) {
      if (toApiError(error).code !== "wrong_password") {
        throw error;
      }
      form.setError("password", { message: "wrongPassword" }, { shouldFocus: true });
    }
  }
  const submission = useAsyncAction(form.handleSubmit(submitChange), "inline");

  return (
    <FormProvider {...form}>
      <FormContent>
        {notice}
        {details.latestChange && <DecisionNotice change={details.latestChange} />}
        <IdentityCard details={details} />
        <SectionHeader title={t("details.contact")} />
        <Card>
          <ContactFields allowsAutofill />
          <EmailChangePassword registeredEmail={details.email} />
        </Card>
        <SectionHeader title={t("fields.address")} />
        <Card>
          <AddressFields allowsAutofill />
        </Card>
      </FormContent>
      <ActionBar>
        <ErrorNotice error={submission.error} />
        <Button
          label={t("details.submit")}
          disabled={!isOnline || !hasChanges}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ActionBar>
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </FormProvider>
  );
}
