// The version and the privacy facts.
import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { LuggageTag } from '../../components/LuggageTag';
import { Section } from '../../components/Section';
import { Column, Row, Separator } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/layout';
import { version } from '../../package.json';

export function AboutSection(): ReactElement {
  return (
    <Section title="About">
      <Row gap={8} padding={SCREEN_PADDING}>
        <LuggageTag size={48} />
        <Column>
          <Text variant="title">Tagnook</Text>
          <Text variant="meta">{`Version ${version}`}</Text>
        </Column>
      </Row>
      <Separator />
      <Column paddingVertical={4}>
        <ListRow
          icon="phone-portrait-outline"
          iconFill="confirm"
          label="Everything stays on this phone"
          description="There is no account and no cloud backup. Nothing is sent to the makers of Tagnook."
        />
        <ListRow
          icon="lock-closed-outline"
          iconFill="confirm"
          label="Two kinds of request, both encrypted"
          description="One visit to each link that you save, and calls to your AI provider if you set one up. You can switch off both."
        />
        <ListRow
          icon="scan-outline"
          iconFill="confirm"
          label="Pictures are read on the phone"
          description="On Android this uses Google’s ML Kit, which may report usage statistics to Google, but never your pictures or their text."
        />
      </Column>
    </Section>
  );
}
