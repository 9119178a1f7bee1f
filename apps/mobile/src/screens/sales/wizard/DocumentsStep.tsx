import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { DocumentField } from "./DocumentField";
import { StepLayout } from "./StepLayout";
import type { StepProps } from "./useDraftWriter";
import { DividedCard } from "../../../components/Card";
import { getFirstName } from "../../../lib/names";
import { REQUIRED_DOCUMENT_KINDS, type SaleDocument } from "../../../store/localSale";

// A sale has at most 10 documents, and three kinds have a field of their own.
const MAX_OTHER_DOCUMENT_COUNT = 7;

export function DocumentsStep({ sale, writer }: StepProps): ReactNode {
  const { t } = useTranslation();
  const [showsMissingErrors, setShowsMissingErrors] = useState(false);
  const findDocument = (kind: SaleDocument["kind"]) => sale.documents.find((document) => document.kind === kind);
  const otherDocuments = sale.documents.filter((document) => document.kind === "other");
  const otherFieldCount = Math.min(otherDocuments.length + 1, MAX_OTHER_DOCUMENT_COUNT);

  function continueToPayment(): void {
    if (REQUIRED_DOCUMENT_KINDS.every(findDocument)) {
      void writer.saveChanges({ step: "payment" });
    } else {
      setShowsMissingErrors(true);
    }
  }

  return (
    <StepLayout
      step="documents"
      title={t("sales.documents.title", { name: getFirstName(sale.client.name) })}
      // The refusal of one document is shown under that document.
      refusal={sale.refusal?.documentId === undefined ? sale.refusal : null}
      onContinue={continueToPayment}
    >
      {REQUIRED_DOCUMENT_KINDS.map((kind) => (
        <DividedCard key={kind}>
          <DocumentField sale={sale} kind={kind} document={findDocument(kind)} showsMissingError={showsMissingErrors} />
        </DividedCard>
      ))}
      <DividedCard>
        <DocumentField sale={sale} kind="id_back" document={findDocument("id_back")} />
        {Array.from({ length: otherFieldCount }, (_, index) => (
          <DocumentField key={index} sale={sale} kind="other" document={otherDocuments[index]} />
        ))}
      </DividedCard>
    </StepLayout>
  );
}
