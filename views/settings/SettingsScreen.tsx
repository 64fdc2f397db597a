// Tags, links, AI, the user's data, and what the app is.
import type { ReactElement } from 'react';
import { ActionRow, SwitchRow } from '../../components/ListRow';
import { Screen, ScreenBody, TabHeader } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Separator } from '../../components/Stack';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePreference } from '../../hooks/usePreference';
import { AiSection } from '../ai/AiSection';
import { DataSection } from '../data/DataSection';
import { AboutSection } from './AboutSection';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [fetchPageTitles, setFetchPageTitles] = usePreference('fetchPageTitles');
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenBody>
        <Section title="Library">
          <ActionRow
            icon="pricetags-outline"
            label="Manage tags"
            description="Rename, colour, merge and delete"
            onPress={() => navigation.navigate('Tags')}
          />
          <Separator />
          <SwitchRow
            icon="globe-outline"
            iconFill="neutral"
            label="Read saved links"
            description="Fetches each page’s title and text"
            isOn={fetchPageTitles}
            onChange={setFetchPageTitles}
          />
        </Section>
        <AiSection />
        <DataSection />
        <AboutSection />
      </ScreenBody>
    </Screen>
  );
}
