import type { FileChooser, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import path from "node:path";

import type { AppDriver } from "./AppDriver";
import { executeSql } from "./database";
import { SERVER_ENVIRONMENT } from "./environment";

export const NEW_CLIENT = { name: "Joana Prado", cpf: "39053344705", email: "joana@example.com" };

async function findSeededDocumentPath(kind: string): Promise<string> {
  const [document] = await executeSql("SELECT storage_key FROM documents WHERE kind = ?", [kind]);
  return path.join(SERVER_ENVIRONMENT.DOCUMENTS_DIRECTORY, document?.storage_key);
}

export async function expireReservations(): Promise<void> {
  await executeSql("UPDATE reservations SET expires_at = UTC_TIMESTAMP() - INTERVAL 1 MINUTE");
}

/** Sells the seeded reservation of group 1042 to NEW_CLIENT, step by step. */
export class SaleDriver {
  constructor(
    private readonly app: AppDriver,
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Resolves once the reservations are on the phone. */
  async signIn(): Promise<void> {
    await this.app.signIn("seller");
    await this.app.getControl(/1042 · /).waitFor();
  }

  async chooseReservation(groupCode = "1042"): Promise<void> {
    await this.app.pressControl(this.t("sales.newSale"));
    await this.app.pressControl(new RegExp(`${groupCode} · `), "radio");
  }

  async continueToStep(step: number): Promise<void> {
    await this.app.pressControl(this.t("sales.wizard.continue"));
    await this.app.getText(this.t("sales.wizard.stepCount", { step, total: 5 })).waitFor();
  }

  async fillClient(): Promise<void> {
    const values = [
      ["sales.client.name", NEW_CLIENT.name],
      ["fields.cpf", NEW_CLIENT.cpf],
      ["fields.email", NEW_CLIENT.email],
      ["fields.phone", "64988887777"],
      ["fields.cep", "75901020"],
      ["fields.street", "Rua dos Ipês"],
      ["fields.number", "310"],
      ["fields.district", "Setor Central"],
      ["fields.city", "Rio Verde"],
    ] as const;
    for (const [labelKey, value] of values) {
      await this.app.getField(this.t(labelKey)).fill(value);
    }
    await this.app.pressControl(this.t("fields.uf"));
    await this.app.pressControl("GO", "radio");
  }

  async chooseFile(controlName: string, file: Parameters<FileChooser["setFiles"]>[0]): Promise<void> {
    const fileChooser = this.page.waitForEvent("filechooser");
    await this.app.pressControl(controlName);
    await (await fileChooser).setFiles(file);
  }

  async takePhoto(kind: "id_front" | "address_proof"): Promise<void> {
    await this.page.context().grantPermissions(["camera"]);
    await this.chooseFile(this.t("sales.documents.takePhoto"), await findSeededDocumentPath(kind));
    await this.app
      .getControl(this.t("sales.documents.remove", { kind: this.t(`sales.documents.kinds.${kind}`) }))
      .waitFor();
  }

  async signSale(): Promise<void> {
    await this.app.pressControl(new RegExp(NEW_CLIENT.name), "checkbox");
  }

  async submitSale(): Promise<void> {
    await this.app.pressControl(new RegExp(`${this.t("sales.review.submit")}|${this.t("sales.review.submitOffline")}`));
  }

  async completeSale(): Promise<void> {
    await this.chooseReservation();
    await this.continueToStep(2);
    await this.fillClient();
    await this.continueToStep(3);
    await this.takePhoto("id_front");
    await this.takePhoto("address_proof");
    await this.continueToStep(4);
    await this.continueToStep(5);
    await this.signSale();
    await this.submitSale();
  }
}
