import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { attempt, useLeaveGuard } from '../../../components/index.js';
import { useWorkspace } from '../../../store/context.js';
import { discardDraft, keepDraft } from '../../../store/noteDrafts.js';

/**
 * Keeps unsaved work on disk until the user agrees to discard it. Gives `finish(store)`, which
 * hands the draft to `saveNote` or `deleteNote` and then leaves the screen.
 */
export function useKeptDraft({ noteId, opened, values, added, removedIds }, unsaved) {
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const draft = useMemo(
    () => ({ noteId, opened, values, added, removedIds }),
    [noteId, opened, values, added, removedIds],
  );
  const ended = useRef(false);
  const latest = useRef(draft);

  useEffect(() => {
    if (ended.current) return;
    latest.current = draft;
    const stored = unsaved
      ? keepDraft(workspace, draft, () => latest.current !== draft)
      : discardDraft(workspace, draft);
    // The work is still on screen, and Save says so if the disk stays full.
    stored.catch(() => {});
  }, [workspace, draft, unsaved]);

  const allowLeaving = useLeaveGuard(unsaved, () => {
    ended.current = true;
    return attempt(() => discardDraft(workspace, draft));
  });

  return async function finish(store, changes) {
    ended.current = true;
    try {
      await store(workspace, { ...draft, values: { ...values, ...changes } });
    } catch (error) {
      ended.current = false;
      throw error;
    }
    allowLeaving();
    navigation.goBack();
  };
}
