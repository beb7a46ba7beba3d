import { splitByUrls } from "@quarterbeat/domain/feedback/urls";
import type { ReactNode } from "react";
import { Linking, Text as NativeText, Platform } from "react-native";

function ExternalLink({ url }: { url: string }): ReactNode {
  // An anchor gives a browser keyboard activation and its context menu.
  const linkProps =
    Platform.OS === "web"
      ? { href: url, hrefAttrs: { target: "_blank", rel: "noreferrer" } }
      : { onPress: () => Linking.openURL(url) };
  return (
    <NativeText role="link" className="text-accent underline" {...linkProps}>
      {url}
    </NativeText>
  );
}

/** Renders `text` with its URLs as links. Must be a child of `Text`. */
export function AutolinkedText({ text }: { text: string }): ReactNode {
  return splitByUrls(text).map((segment) =>
    segment.isUrl ? <ExternalLink key={segment.start} url={segment.text} /> : segment.text,
  );
}
