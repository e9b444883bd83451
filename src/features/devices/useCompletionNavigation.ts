import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

/**
 * Calls `leaveScreen` once `isComplete` is true and the screen is focused.
 * Navigating from a request's callback instead would close an SOS view that opened during the request.
 */
export function useCompletionNavigation(isComplete: boolean, leaveScreen: () => void): void {
  const isFocused = useIsFocused();
  const handleCompletion = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (isComplete && isFocused) handleCompletion();
  }, [isComplete, isFocused]);
}
