import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useOverlayStore } from '@/components/ui/overlayStore';
import { useHasOutboxProblem } from '@/hooks/useHasOutboxProblem';
import { usePendingItems } from '@/hooks/useSync';
import type { PendingItem } from '@/services/sync/pendingItems';

import { isTargetDeleted } from './describeItem';
import { PendingItemSheet } from './PendingItemSheet';

/** Lets a closing modal finish, and keeps a second tap from landing on the next prompt. */
const PROMPT_DELAY_MS = 400;

/** Differs when the same item conflicts with a newer change. */
function getPromptId({ key, errorCode, conflict }: PendingItem): string {
  return `${key}/${conflict?.theirChangedAt ?? errorCode}`;
}

/**
 * Opens each conflict, and each edit of a deleted row, once per launch on whichever screen is
 * shown. It waits until no other sheet or dialog is open.
 */
function PromptQueue() {
  const { data: items = [] } = usePendingItems();
  const hasOverlay = useOverlayStore(
    ({ hostIds, confirmation }) => hostIds.length > 1 || confirmation !== null,
  );
  const [shownIds, setShownIds] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string | null>(null);

  const candidates = items.filter((item) => item.conflict || isTargetDeleted(item));
  const openItem = candidates.find((item) => getPromptId(item) === openId);
  const nextId = candidates.map(getPromptId).find((id) => !shownIds.includes(id));

  useEffect(() => {
    if (hasOverlay || nextId === undefined) return;
    const timer = setTimeout(() => {
      Keyboard.dismiss();
      setShownIds((ids) => [...ids, nextId]);
      setOpenId(nextId);
    }, PROMPT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasOverlay, nextId]);

  if (!openItem) return null;
  return <PendingItemSheet key={openId} item={openItem} onClose={() => setOpenId(null)} />;
}

/** Always mounted, so it reads the whole outbox only while an item has a problem. */
export function ConflictPrompt() {
  return useHasOutboxProblem() ? <PromptQueue /> : null;
}
