// One provider's fields and key test. A field is saved when it is left, never while a key is half typed.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { AiResult } from '../core/ai/aiResults';
import { type AiSettings, getAiSettings } from '../core/ai/aiSettings';
import { testAiKey } from '../core/ai/testAiKey';
import { describeError } from '../utils/describeError';
import { useSaveAiSettings } from './useAiSettings';
import { useLeaveEffect } from './useLeaveEffect';
import { useRuntime } from './useRuntime';
import { showError } from './useToast';

/** In saving order. A refused base URL holds the key back, which would otherwise be bound to the old host. */
const FIELD_NAMES = ['model', 'baseUrl', 'apiKey'] as const;
type FieldName = (typeof FIELD_NAMES)[number];
type FieldTexts = Partial<Record<FieldName, string>>;

interface FieldProps {
  value: string;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
  onBlur(): void;
}

interface AiForm {
  getFieldProps(name: FieldName): FieldProps;
  /** The result of the last test, until a field changes. */
  testResult: AiResult | undefined;
  isTesting: boolean;
  testKey(): Promise<void>;
  removeKey(): Promise<void>;
  setAutoSort(autoSort: boolean): Promise<void>;
}

function describeMissingFields({ provider, baseUrl, keyState, model, defaultModel }: AiSettings): FieldTexts {
  return {
    ...(provider === 'custom' && baseUrl === '' && { baseUrl: 'Enter your server’s address.' }),
    ...(keyState === 'missing' && { apiKey: 'Enter your API key.' }),
    ...(model === '' && defaultModel === '' && { model: 'Enter a model name.' }),
  };
}

/** Key the calling component by provider, so that a draft never passes to another provider. */
export function useAiForm(settings: AiSettings): AiForm {
  const { provider } = settings;
  const { context } = useRuntime();
  const saveSettings = useSaveAiSettings();
  const keyTest = useMutation({ mutationFn: () => testAiKey(context), onError: showError });
  const [drafts, setDrafts] = useState<FieldTexts>({});
  const [errors, setErrors] = useState<FieldTexts>({});

  function setError(name: FieldName, message: string | undefined): void {
    setErrors((current) => ({ ...current, [name]: message }));
  }

  async function saveDraft(name: FieldName, text: string): Promise<void> {
    const stored = await getAiSettings(context);
    // The form also unmounts because the provider changed. A blank key field means "keep the key".
    if (stored.provider !== provider || (name === 'apiKey' && text.trim() === '')) return;
    const { keyState } = await saveSettings({ provider, [name]: text });
    setDrafts((current) => (current[name] === text ? { ...current, [name]: undefined } : current));
    setError(name, undefined);
    if (keyState === 'missing' && stored.keyState !== 'missing')
      setError('apiKey', 'The address changed. Enter the key for the new one.');
  }

  /** Returns false when a draft was refused. It then stays in its field. */
  async function saveDrafts(): Promise<boolean> {
    for (const name of FIELD_NAMES) {
      const text = drafts[name];
      try {
        if (text !== undefined) await saveDraft(name, text);
      } catch (error) {
        setError(name, describeError(error));
        return false;
      }
    }
    return true;
  }
  useLeaveEffect(() => void saveDrafts());

  return {
    getFieldProps: (name) => ({
      value: drafts[name] ?? (name === 'apiKey' ? '' : settings[name]),
      errorMessage: errors[name],
      onChangeText(text) {
        setDrafts((current) => ({ ...current, [name]: text }));
        setError(name, undefined);
        keyTest.reset();
      },
      onBlur: () => void saveDrafts(),
    }),
    testResult: keyTest.data,
    isTesting: keyTest.isPending,
    async testKey() {
      if (keyTest.isPending || !(await saveDrafts())) return;
      const missingFields = describeMissingFields(await getAiSettings(context));
      setErrors(missingFields);
      if (Object.keys(missingFields).length === 0) keyTest.mutate();
    },
    async removeKey() {
      keyTest.reset();
      await saveSettings({ provider, apiKey: '' });
    },
    async setAutoSort(autoSort) {
      await saveDrafts();
      await saveSettings({ provider, autoSort });
    },
  };
}
