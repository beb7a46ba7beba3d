import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Search from "lucide-react-native/icons/search";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { cn } from "../../theme/cn";
import { Field, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

export type TextFieldProps = InputProps & FieldProps;

export const FIELD_FRAME =
  "min-h-11 flex-row items-center gap-2 rounded-xl border border-outline bg-card px-3 web:focus-within:border-accent-fill web:focus-within:ring-1 web:focus-within:ring-accent-fill";

export function TextField({ label, hint, error, secureTextEntry, ...input }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <View className={cn(FIELD_FRAME, error && "border-bad")}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(error)}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...input}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
            onPress={() => setIsRevealed(!isRevealed)}
            className="-mr-3"
          />
        )}
      </View>
    </Field>
  );
}

export function SearchField({ label, ...input }: InputProps & { label: string }): ReactNode {
  return (
    <View className={FIELD_FRAME}>
      <Icon icon={Search} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={200}
        {...input}
      />
    </View>
  );
}
