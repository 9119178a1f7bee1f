import { zodResolver } from "@hookform/resolvers/zod";
import { memo, type ReactNode, useState } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { StepLayout } from "./StepLayout";
import { useAutosave } from "./useAutosave";
import type { StepProps } from "./useDraftWriter";
import type { SaleClient } from "../../../api";
import { Card } from "../../../components/Card";
import { AddressFields, ContactFields } from "../../../components/form/ContactFields";
import { FormTextField } from "../../../components/form/FormTextField";
import { SectionHeader } from "../../../components/SectionHeader";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { formatCpf } from "../../../lib/masks";
import { saleClientSchema } from "../../../lib/validation";

const ClientForm = memo(function ClientForm({ sale, writer }: StepProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm<SaleClient>({
    resolver: zodResolver(saleClientSchema),
    defaultValues: sale.client,
    mode: "onTouched",
  });
  const { control, handleSubmit, setFocus } = form;
  const cancelAutosave = useAutosave(form, writer);
  const confirmation = useAsyncAction(
    handleSubmit((client) => {
      cancelAutosave();
      return writer.saveChanges({ client, step: "documents" });
    }),
  );

  return (
    <FormProvider {...form}>
      <StepLayout step="client" title={t("sales.client.title")} refusal={sale.refusal} onContinue={confirmation.run}>
        <Card>
          <FormTextField
            control={control}
            name="name"
            label={t("sales.client.name")}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            onNext={() => setFocus("cpf")}
          />
          <FormTextField
            control={control}
            name="cpf"
            label={t("fields.cpf")}
            format={formatCpf}
            keyboardType="number-pad"
            autoComplete="off"
            onNext={() => setFocus("email")}
          />
          <ContactFields allowsAutofill={false} />
        </Card>
        <SectionHeader title={t("fields.address")} />
        <Card>
          <AddressFields allowsAutofill={false} />
        </Card>
      </StepLayout>
    </FormProvider>
  );
});

export function ClientStep({ sale, writer }: StepProps): ReactNode {
  // The form owns its values, so the saves that it causes must not render it again.
  const [initialSale] = useState(sale);
  return <ClientForm sale={initialSale} writer={writer} />;
}
