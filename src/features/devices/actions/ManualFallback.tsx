import { Text } from "@/ui";
import type { ReactNode } from "react";

/** Shows the value that could not be handed to another app, so that the user can enter it there. */
export function ManualFallback({ instruction, value }: { instruction: string; value: string }): ReactNode {
  return (
    <>
      <Text color="secondaryText">{instruction}</Text>
      <Text selectable variant="figure">
        {value}
      </Text>
    </>
  );
}
