import { createStyleHook, radii, sizes, spacing } from "@/theme";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A bottom sheet. Its children are mounted only while it is open.
 * iOS cannot present one modal while it dismisses another: for a second step, change the content of the same Sheet.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactNode {
  // A modal covers the navigator, so it must yield when the SOS view opens above its screen.
  const isFocused = useIsFocused();
  if (!isOpen || !isFocused) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={props.onClose}
    >
      <SheetPanel {...props} />
    </Modal>
  );
}

function SheetPanel({ title, onClose, children }: Omit<SheetProps, "isOpen">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);
  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <GestureHandlerRootView style={styles.scrim}>
      <KeyboardAvoidingView behavior="padding" style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, offsetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
                <IconButton variant="plain" icon="close" accessibilityLabel={t("common.close")} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.page }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.summaryCard,
    borderTopRightRadius: radii.summaryCard,
    borderTopWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  handle: {
    alignSelf: "center",
    width: sizes.touchTarget,
    height: spacing.xs,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: spacing.page, padding: spacing.sm },
  title: { flex: 1 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.page },
}));
