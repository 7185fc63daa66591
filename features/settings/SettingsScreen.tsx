import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/inputs/Choice';
import { DraftField } from '@/components/inputs/DraftField';
import { SwitchRow } from '@/components/inputs/SwitchRow';
import { Card, FormCard, Section } from '@/components/layout/Card';
import { FormScreen } from '@/components/layout/Screen';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { APP_VERSION } from '@/features/core/appVersion';
import { goBack } from '@/features/project/routes';
import { useSettings, useWorkspace } from '@/features/project/WorkspaceContext';
import { TOOL_LABELS, TOOLS } from '@/model/settings';

import { KeywordsSection } from './KeywordsSection';
import { parseCurrency } from './settingsRules';

const TOOL_OPTIONS = TOOLS.map((tool) => ({ value: tool, label: TOOL_LABELS[tool], icon: tool }));

export function SettingsScreen(): ReactElement {
  const settings = useSettings();
  const { changeSettings } = useWorkspace();

  function commitCurrency(typed: string): string | void {
    const parsed = parseCurrency(typed);
    return parsed.ok ? changeSettings({ currency: parsed.value }) : parsed.reason;
  }

  return (
    <FormScreen title="Settings" onBack={goBack}>
      <Section title="Breakdown">
        <FormCard>
          <ChoiceField
            label="Default tool"
            options={TOOL_OPTIONS}
            value={settings.defaultTool}
            onChange={(defaultTool) => changeSettings({ defaultTool })}
          />
          <DraftField
            savesWhileTyping
            label="Currency symbol"
            autoCorrect={false}
            value={settings.currency}
            onCommit={commitCurrency}
          />
        </FormCard>
      </Section>
      <KeywordsSection
        keywords={settings.headingKeywords}
        onChange={(headingKeywords) => changeSettings({ headingKeywords })}
      />
      <Section
        title="Privacy"
        footnote="A crash report holds the kind of error, its place in the code, and the app and system versions. It never holds script text, notes or file names."
      >
        <Card>
          <SwitchRow
            label="Send crash reports"
            value={settings.crashReports}
            onChange={(crashReports) => changeSettings({ crashReports })}
          />
        </Card>
      </Section>
      <Card>
        <ListRow title="Version" trailing={<Text tone="quiet">Slugmark {APP_VERSION}</Text>} />
      </Card>
    </FormScreen>
  );
}
