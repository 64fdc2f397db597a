// Merge and delete for the selected tags.
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/Button';
import { BottomBar } from '../../components/Screen';
import { FLEX_FILL } from '../../constants/layout';
import type { CountedTag } from '../../core/models';
import { useBackButton } from '../../hooks/useBackButton';
import { useTagActions } from '../../hooks/useTags';
import { MergeTargetSheet } from './MergeTargetSheet';

export function SelectedTagActions({
  tags,
  onFinish,
}: {
  tags: readonly CountedTag[];
  onFinish: () => void;
}): ReactElement {
  const { confirmDeletion } = useTagActions();
  const [isMerging, setIsMerging] = useState(false);
  useBackButton(onFinish);
  return (
    <BottomBar>
      <Button
        label="Delete"
        icon="trash-outline"
        tone="destructive"
        disabled={tags.length === 0}
        style={FLEX_FILL}
        onPress={async () => (await confirmDeletion(tags)) && onFinish()}
      />
      <Button
        label="Merge"
        icon="git-merge-outline"
        disabled={tags.length < 2}
        style={FLEX_FILL}
        onPress={() => setIsMerging(true)}
      />
      {isMerging && (
        <MergeTargetSheet
          sourceTags={tags}
          candidates={tags}
          onMerge={onFinish}
          onClose={() => setIsMerging(false)}
        />
      )}
    </BottomBar>
  );
}
