import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

type Question = { title: string; body: string; action: string };

const useQuestion = create<{ open: (Question & { answer(isConfirmed: boolean): void }) | null }>(() => ({
  open: null,
}));

/** Opens a confirmation dialog over any sheet, and resolves to whether `action` was chosen. */
export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    function answer(isConfirmed: boolean): void {
      useQuestion.setState({ open: null });
      resolve(isConfirmed);
    }
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export function ConfirmHost(): ReactNode {
  const { t } = useTranslation();
  const { open } = useQuestion();
  if (!open) return null;
  const footer = (
    <>
      <Button variant="secondary" label={t("common.cancel")} onPress={() => open.answer(false)} />
      <Button variant="danger" label={open.action} onPress={() => open.answer(true)} />
    </>
  );
  return (
    <Sheet title={open.title} onClose={() => open.answer(false)} footer={footer}>
      <Text>{open.body}</Text>
    </Sheet>
  );
}
