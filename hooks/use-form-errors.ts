import { useTranslation } from "@/hooks/use-translation";
import { getErrorCode, type ApiErrorCode } from "@/lib/api-error";

type FormErrors<Field extends string> = {
  fieldMessages: Partial<Record<Field, string>>;
  /** `error`, unless it belongs to a field. */
  formError: unknown;
};

/** Assigns `error` to the field whose codes include its code, else to the whole form. */
export function useFormErrors<Field extends string>(
  error: unknown,
  codesByField: Record<Field, ApiErrorCode[]>,
): FormErrors<Field> {
  const { translateError } = useTranslation();
  const code = getErrorCode(error);
  const fields = Object.keys(codesByField) as Field[];
  const field = code && fields.find((name) => codesByField[name].includes(code));
  const fieldMessages: Partial<Record<Field, string>> = {};
  if (field) {
    fieldMessages[field] = translateError(error);
  }
  return { fieldMessages, formError: field ? null : error };
}
