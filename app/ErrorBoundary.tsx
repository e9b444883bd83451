import { queryClient } from "@/api/queryClient";
import { createStyleHook, spacing } from "@/theme";
import { Button, EmptyState } from "@/ui";
import { useBottomInset } from "@/ui/useBottomInset";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { Component, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

interface ErrorBoundaryProps {
  /** Adds a Back button to the fallback. */
  onBack?: () => void;
  children: ReactNode;
}

function ErrorFallback({ onRetry, onBack }: { onRetry: () => void; onBack?: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  return (
    <ScrollView style={styles.page} contentContainerStyle={[styles.content, insets]}>
      <EmptyState
        icon="warning-outline"
        title={t("common.renderError.title")}
        message={t("common.renderError.message")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
        {onBack && <Button label={t("common.back")} variant="secondary" onPress={onBack} />}
      </EmptyState>
    </ScrollView>
  );
}

/** Replaces `children` with a fallback after a render error, so that the rest of the app stays mounted. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // An error in the first render precedes the navigator's onReady.
    hideSplashScreen();
  }

  private retryRender(): void {
    // Cached data can be the cause, and a component that fails to mount never refetches it.
    queryClient.removeQueries({ type: "inactive" });
    this.setState({ hasError: false });
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.retryRender()} onBack={this.props.onBack} />;
  }
}

const useStyles = createStyleHook(({ colors }) => ({
  page: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
}));
