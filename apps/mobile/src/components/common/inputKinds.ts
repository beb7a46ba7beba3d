import type { TextInputProps } from "react-native";

const VERBATIM: TextInputProps = { autoCapitalize: "none", autoCorrect: false };

export const EMAIL_INPUT: TextInputProps = {
  ...VERBATIM,
  keyboardType: "email-address",
  autoComplete: "email",
};
export const ADDRESS_INPUT: TextInputProps = { ...VERBATIM, inputMode: "url" };
export const PASSWORD_INPUT: TextInputProps = {
  ...VERBATIM,
  secureTextEntry: true,
  autoComplete: "current-password",
};
export const NEW_PASSWORD_INPUT: TextInputProps = { ...PASSWORD_INPUT, autoComplete: "new-password" };
export const CODE_INPUT: TextInputProps = {
  inputMode: "numeric",
  autoComplete: "one-time-code",
  autoFocus: true,
};
