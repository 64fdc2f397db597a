// One provider's address, key and model, with the key test and the auto-sort switch.
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { SwitchRow } from '../../components/ListRow';
import { Column, Separator } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { SCREEN_PADDING } from '../../constants/layout';
import type { AiSettings } from '../../core/ai/aiSettings';
import { useAiForm } from '../../hooks/useAiForm';
import { requestConfirmation } from '../../hooks/useConfirmation';
import { KeyStatusNotice } from './KeyStatusNotice';

export function ProviderForm({ settings }: { settings: AiSettings }): ReactElement {
  const { provider, keyState, defaultModel, autoSort } = settings;
  const form = useAiForm(settings);
  const keyField = form.getFieldProps('apiKey');
  const hasKeyDraft = keyField.value.trim() !== '';
  const hasStoredKey = keyState !== 'missing';
  const canAutoSort = keyState === 'present' || hasKeyDraft;

  async function confirmKeyRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Remove your key?',
      message: 'Tags won’t be suggested until you enter a key again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await form.removeKey();
  }

  return (
    <>
      <Separator />
      <Column gap={12} padding={SCREEN_PADDING}>
        {provider === 'custom' && (
          <TextField
            label="Base URL"
            placeholder="https://example.com/v1"
            inputMode="url"
            enterKeyHint="done"
            {...form.getFieldProps('baseUrl')}
          />
        )}
        <TextField
          label="API key"
          placeholder={hasStoredKey ? '•••••••••••• (saved)' : 'Paste your key'}
          secureTextEntry
          autoComplete="off"
          enterKeyHint="done"
          trailing={
            hasStoredKey &&
            !hasKeyDraft && <IconButton label="Remove key" icon="trash-outline" onPress={confirmKeyRemoval} />
          }
          {...keyField}
        />
        <TextField
          label="Model"
          placeholder={defaultModel ? `${defaultModel} (default)` : 'Model name'}
          enterKeyHint="done"
          {...form.getFieldProps('model')}
        />
        <Button
          label="Test key"
          icon="key-outline"
          isBusy={form.isTesting}
          onPress={() => {
            Keyboard.dismiss();
            return form.testKey();
          }}
        />
        {!form.isTesting && (
          <KeyStatusNotice
            testResult={form.testResult}
            isRejected={keyState === 'rejected' && !hasKeyDraft}
          />
        )}
      </Column>
      <Separator />
      <SwitchRow
        icon="flash-outline"
        iconFill="confirm"
        label="Auto-sort new items"
        description={canAutoSort ? 'Tags and moves them when the AI is confident' : 'Needs a working key'}
        isOn={autoSort}
        disabled={!canAutoSort}
        onChange={form.setAutoSort}
      />
    </>
  );
}
