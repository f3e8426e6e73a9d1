import { TEXT, textLength, textProblem } from '@lvm/core';
import { t } from '../locales';
import { draftChanged, selectDraft } from '../store/drafts';
import { useAppSelector, useAppStore } from '../store/hooks';
import { enqueue } from '../store/outbox';
import { haptics } from '../utils/haptics';
import { newId } from '../utils/newId';

const COUNT_FROM = 0.9 * TEXT.message.max;

export interface ComposerState {
  text: string;
  canSend: boolean;
  /** The length, once it nears the limit, or why the text cannot be sent. */
  note?: string;
  change(text: string): void;
  /** False if there was nothing that could be sent. */
  send(): boolean;
}

function noteOn(text: string): string | undefined {
  const problem = textProblem(text, TEXT.message);
  if (problem === 'unreadable') return t('sparks.chat.unreadable');
  const counts = { length: textLength(text), max: TEXT.message.max };
  if (problem === 'tooLong') return t('sparks.chat.tooLong', counts);
  return counts.length >= COUNT_FROM
    ? t('sparks.chat.length', counts)
    : undefined;
}

export function useComposer(sparkId: string): ComposerState {
  const store = useAppStore();
  const text = useAppSelector(state => selectDraft(state, sparkId));
  return {
    text,
    canSend: textProblem(text, TEXT.message) === null,
    note: noteOn(text),
    change: typed =>
      void store.dispatch(draftChanged({ sparkId, text: typed })),
    send() {
      // From the store, so that a double tap finds the draft already gone.
      const body = selectDraft(store.getState(), sparkId).trim();
      if (textProblem(body, TEXT.message)) return false;
      haptics.tap();
      store.dispatch(
        enqueue({ kind: 'message', body: { id: newId(), sparkId, body } })
      );
      return true;
    },
  };
}
