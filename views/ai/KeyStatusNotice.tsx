// The result of "Test key", or a rejection that an automatic request met.
import type { ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import type { AiResult } from '../../core/ai/aiResults';
import { describeFailure } from './aiMessages';

interface KeyStatusNoticeProps {
  testResult: AiResult | undefined;
  isRejected: boolean;
}

export function KeyStatusNotice({ testResult, isRejected }: KeyStatusNoticeProps): ReactElement | null {
  const failure = testResult?.outcome === 'suggestions' ? undefined : testResult;
  if (failure || isRejected) {
    const message = failure ? describeFailure(failure) : 'Key rejected. Enter another, or test it again.';
    return <Notice icon="alert-circle-outline" tone="destructive" message={message} />;
  }
  if (!testResult) return null;
  return (
    <Notice
      icon="checkmark-circle-outline"
      tone="confirm"
      message="Key works. New items will get suggested tags."
    />
  );
}
