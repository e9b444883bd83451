import { createStyleHook, radii, sizes, spacing, typography, useTheme } from "@/theme";
import { useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View, type TextInputProps } from "react-native";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown below the field unless there is an errorText. */
  hint?: string;
  errorText?: string;
  /** A control at the end of the field, such as a plain IconButton. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  errorText,
  trailing,
  secureTextEntry,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  useAnnouncement(errorText);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <View
        style={[
          styles.frame,
          isFocused && styles.focused,
          !!errorText && styles.invalid,
          props.readOnly && styles.readOnly,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={scheme}
          {...props}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            accessibilityLabel={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
      {!!(errorText ?? hint) && (
        <Text role={errorText ? "alert" : undefined} variant="caption" color={errorText ? "danger" : "secondaryText"}>
          {errorText ?? hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.input,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.ink, outlineColor: colors.ink, outlineStyle: "solid", outlineWidth: sizes.outline },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  readOnly: { backgroundColor: colors.inset },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2 * sizes.outline,
    paddingHorizontal: spacing.lg,
    fontSize: typography.rowTitle.fontSize,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
