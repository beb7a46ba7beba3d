import type { ReactNode } from "react";
import { Text as NativeText, Platform, type TextProps } from "react-native";

import { cn } from "../../theme/cn";
import { TONES, type Tone } from "../../theme/theme";

const VARIANTS = {
  title: "font-heavy text-2xl text-ink",
  figure: "font-heavy text-xl text-ink",
  heading: "font-heavy text-lg text-ink",
  strong: "font-strong text-base text-ink",
  body: "font-body text-base text-ink",
  note: "font-body text-muted text-sm",
  label: "font-strong text-muted text-xs",
};

// A browser would otherwise widen the text to its longest word. A `web:` class would override a caller's `max-w-*`.
const MAX_WIDTH = Platform.OS === "web" && "max-w-full";

type Props = TextProps & { variant?: keyof typeof VARIANTS; tone?: Tone };

export function Text({ variant = "body", tone, className, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={cn(MAX_WIDTH, VARIANTS[variant], tone && TONES[tone].text, className)}
      {...props}
    />
  );
}
