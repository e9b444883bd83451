import type { IconName } from "@/ui";
import type { ReactNode } from "react";

/** The props of the control that starts an action. Button accepts them. */
export interface ActionControlProps {
  label: string;
  icon: IconName;
  isDisabled?: boolean;
  onPress: () => void;
}

export type RenderActionControl = (props: ActionControlProps) => ReactNode;
