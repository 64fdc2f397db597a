// The AI part of Settings: the provider, its form, and what is sent.
import { type ReactElement, useState } from 'react';
import { Icon } from '../../components/Icon';
import { ActionRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { AiProvider } from '../../core/models';
import { useAiSettings, useSaveAiSettings } from '../../hooks/useAiSettings';
import { requestConfirmation } from '../../hooks/useConfirmation';
import { describeRecipient, PROVIDER_LABELS } from './aiMessages';
import { ProviderForm } from './ProviderForm';

export function AiSection(): ReactElement | null {
  const settings = useAiSettings();
  const saveSettings = useSaveAiSettings();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  if (!settings) return null;
  const { provider, keyProvider, baseUrl } = settings;
  const isOn = provider !== 'off';

  async function changeProvider(newProvider: AiProvider): Promise<void> {
    if (keyProvider !== null && newProvider !== 'off' && newProvider !== keyProvider) {
      const isConfirmed = await requestConfirmation({
        title: `Switch to ${PROVIDER_LABELS[newProvider]}?`,
        message: `Your key for ${describeRecipient({ provider: keyProvider, baseUrl })} will be removed from this phone.`,
        confirmLabel: 'Switch',
      });
      if (!isConfirmed) return;
    }
    await saveSettings({ provider: newProvider });
  }

  return (
    <Section
      title="AI tagging"
      footer={
        isOn
          ? `For each new item, ${describeRecipient(settings)} gets its title, the first 2,000 characters of its text and your tag names, but never an image, a file or a note.`
          : 'Optional, with your own API key. While it’s off, nothing goes to an AI provider.'
      }
    >
      <ActionRow
        icon="sparkles-outline"
        label="AI provider"
        description={provider === 'custom' ? 'OpenAI-compatible' : 'Suggests tags'}
        trailing={
          <Row gap={4}>
            <Text color="$secondaryText">{PROVIDER_LABELS[provider]}</Text>
            <Icon name="chevron-forward" size={17} color="secondaryText" />
          </Row>
        }
        onPress={() => setIsPickerOpen(true)}
      />
      {isOn && <ProviderForm key={provider} settings={settings} />}
      {isPickerOpen && (
        <OptionSheet
          title="AI provider"
          labels={PROVIDER_LABELS}
          value={provider}
          onChange={changeProvider}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
