import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useSetPasswordMutation } from "../api";
import { type AsyncAction, useAsyncAction } from "./useAsyncAction";
import { toApiError } from "../api/errors";
import { buildPasswordSchema, type PasswordValues } from "../lib/validation";

interface PasswordForm {
  form: UseFormReturn<PasswordValues>;
  submission: AsyncAction;
}

interface PasswordFormOptions {
  requiresCurrentPassword: boolean;
  onSaved(): void;
}

export function usePasswordForm({ requiresCurrentPassword, onSaved }: PasswordFormOptions): PasswordForm {
  const [setPassword] = useSetPasswordMutation();
  const form = useForm({
    resolver: zodResolver(buildPasswordSchema(requiresCurrentPassword)),
    defaultValues: { currentPassword: "", newPassword: "", confirmation: "" },
  });

  async function savePassword({ currentPassword, newPassword }: PasswordValues): Promise<void> {
    try {
      await setPassword(requiresCurrentPassword ? { currentPassword, newPassword } : { newPassword }).unwrap();
      onSaved();
    } catch (error) {
      if (toApiError(error).code !== "wrong_password") {
        throw error;
      }
      form.setError("currentPassword", { message: "wrongPassword" }, { shouldFocus: true });
    }
  }

  return { form, submission: useAsyncAction(form.handleSubmit(savePassword), "inline") };
}
