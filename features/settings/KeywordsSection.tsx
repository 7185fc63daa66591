import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ChoiceChips, optionsOf } from '@/components/inputs/Choice';
import { TextField } from '@/components/inputs/TextField';
import { Card, FormCard, Section } from '@/components/layout/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { INTERIOR_EXTERIOR } from '@/model/scene';
import { DEFAULT_SETTINGS, type HeadingKeyword } from '@/model/settings';
import { toggled } from '@/utils/collections';

import { parseKeyword } from './settingsRules';

interface Props {
  keywords: HeadingKeyword[];
  onChange(keywords: HeadingKeyword[]): void;
}

export function KeywordsSection({ keywords, onChange }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [ie, setIe] = useState<HeadingKeyword['ie']>('INT');
  const [error, setError] = useState<string>();

  function add(): void {
    const parsed = parseKeyword(typed, keywords);
    if (!parsed.ok) return setError(parsed.reason);
    onChange([...keywords, { keyword: parsed.value, ie }]);
    setTyped('');
    setError(undefined);
  }

  return (
    <Section
      title="Scene heading keywords"
      footnote="Keywords apply to new imports. For a script that you already have, choose Detect again in Scene Review."
    >
      <Card>
        {keywords.length === 0 && (
          <ListRow
            title="No keywords"
            details={['Only scenes with printed numbers will be found.']}
          />
        )}
        {keywords.map((entry) => (
          <ListRow
            key={entry.keyword}
            title={entry.keyword}
            trailing={<Text tone="quiet">{entry.ie}</Text>}
            controls={
              <IconButton
                icon="close"
                label={`Remove ${entry.keyword}`}
                onPress={() => onChange(toggled(keywords, entry))}
              />
            }
          />
        ))}
      </Card>
      <FormCard>
        <TextField
          label="New keyword"
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          error={error}
          onChangeText={setTyped}
          onSubmitEditing={add}
        />
        <ChoiceChips
          label="It means"
          options={optionsOf(INTERIOR_EXTERIOR)}
          value={ie}
          onChange={setIe}
        />
        <View className="flex-row flex-wrap justify-between">
          <Button kind="soft" label="Add keyword" onPress={add} />
          <Button
            kind="plain"
            label="Reset keywords"
            onPress={() => onChange(DEFAULT_SETTINGS.headingKeywords)}
          />
        </View>
      </FormCard>
    </Section>
  );
}
