import { getIssueText } from "@/i18n/errorText";
import { toNestErrors } from "@hookform/resolvers";
import { useForm, type DefaultValues, type FieldError, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";

/** Returns a form that validates with `schema` and replaces its technical messages with the user's text. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: z.ZodType<Output, Values>,
  defaultValues: DefaultValues<Values>,
): UseFormReturn<Values, unknown, Output> {
  return useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (values, _context, options) => {
      const result = schema.safeParse(values, { reportInput: true });
      if (result.success) return { values: result.data, errors: {} };
      const errorsByPath: Record<string, FieldError> = {};
      for (const issue of result.error.issues) {
        errorsByPath[issue.path.join(".")] ??= { type: issue.code, message: getIssueText(issue) };
      }
      return { values: {}, errors: toNestErrors(errorsByPath, options) };
    },
  });
}
