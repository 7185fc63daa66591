import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChoiceChips, optionsOf } from '@/components/inputs/Choice';
import { DraftField, type DraftFieldProps } from '@/components/inputs/DraftField';
import { commitDrafts } from '@/components/inputs/useDraft';
import { FormCard } from '@/components/layout/Card';
import { Notice } from '@/components/Notice';
import { useProject } from '@/features/project/ProjectContext';
import { useNumberStyle, useSettings } from '@/features/project/WorkspaceContext';
import { parseNumber } from '@/model/numberText';
import { INTERIOR_EXTERIOR, type Scene } from '@/model/scene';
import { countOf, nameKey } from '@/utils/text';

import { describePlace, parseHeading, type PlaceAndTime, scenesAt } from './rules/fieldEdits';
import { useReviewActions } from './useReview';

const IE_OPTIONS = [
  ...optionsOf<Scene['ie']>(INTERIOR_EXTERIOR),
  { value: '' as const, label: 'None' },
];

/** A scene's fields, with the offers that follow from editing them. */
export function SceneForm({ scene }: { scene: Scene }): ReactElement {
  const { edit, move, renameEverywhere } = useReviewActions();
  const [scenes, pageCount] = useProject(
    (state) => [state.scenes, state.project.pageCount] as const,
  );
  const { headingKeywords } = useSettings();
  const numberStyle = useNumberStyle();
  // What the heading and location were when their offers were last answered.
  const [oldHeading, setOldHeading] = useState(scene.heading);
  const [oldLocation, setOldLocation] = useState(scene.location);
  // A scene that starts out blank has no fields to lose, so they follow its heading unasked.
  const [follows, setFollows] = useState(!scene.heading && !describePlace(scene));

  const parse = (heading: string): PlaceAndTime => parseHeading(heading, scenes, headingKeywords);
  const reread = scene.heading === oldHeading ? scene : parse(scene.heading);
  const namesakes =
    scene.location === oldLocation
      ? []
      : scenesAt(scenes, oldLocation).filter(({ location }) => location !== scene.location);

  function field(
    name: 'number' | 'heading' | 'location' | 'timeOfDay',
    label: string,
  ): DraftFieldProps {
    function onCommit(typed: string, editId: string): string | void {
      const text = typed.replace(/\s+/g, ' ').trim();
      if (name === 'number' && !text) return 'Enter a number.';
      if (name === 'location' || name === 'timeOfDay') setFollows(false);
      edit(scene, { [name]: text, ...(name === 'heading' && follows && parse(text)) }, editId);
    }
    return {
      label,
      value: scene[name],
      onCommit,
      savesWhileTyping: name !== 'number',
      autoCapitalize: 'characters',
      autoCorrect: false,
    };
  }

  function moveToPage(typed: string): string | void {
    const page = parseNumber(typed, numberStyle);
    if (!page.ok || !Number.isInteger(page.value) || page.value < 1 || page.value > pageCount)
      return `Enter a page from 1 to ${pageCount}.`;
    if (page.value !== scene.startPage) void move(scene, page.value);
  }

  function takeReread(): void {
    commitDrafts();
    edit(scene, reread);
    setOldHeading(scene.heading);
  }

  function renameNamesakes(): void {
    renameEverywhere(oldLocation, scene.location);
    setOldLocation(scene.location);
  }

  return (
    <FormCard>
      <DraftField
        {...field('heading', 'Heading')}
        isScript
        multiline
        submitBehavior="blurAndSubmit"
        placeholder="INT. KITCHEN - NIGHT"
      />
      {nameKey(describePlace(reread)) !== nameKey(describePlace(scene)) && (
        <Notice
          isOffer
          text={`The heading now reads as ${describePlace(reread) || 'no place or time'}.`}
          actions={[
            { label: 'Use these fields', onPress: takeReread },
            { label: 'Keep the old', onPress: () => setOldHeading(scene.heading) },
          ]}
        />
      )}
      <View className="flex-row gap-2">
        <View className="flex-1">
          <DraftField {...field('number', 'Number')} selectTextOnFocus />
        </View>
        <View className="flex-1">
          <DraftField
            label="Start page"
            value={String(scene.startPage)}
            onCommit={moveToPage}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        </View>
      </View>
      <ChoiceChips
        label="I/E"
        options={IE_OPTIONS}
        value={scene.ie}
        onChange={(ie) => edit(scene, { ie })}
      />
      <DraftField {...field('location', 'Location')} />
      {namesakes.length > 0 && (
        <Notice
          isOffer
          text={`${oldLocation} is also the location of ${countOf(namesakes.length, 'other scene')}.`}
          actions={[
            { label: 'Rename everywhere', onPress: renameNamesakes },
            { label: 'Only here', onPress: () => setOldLocation(scene.location) },
          ]}
        />
      )}
      <DraftField {...field('timeOfDay', 'Time of day')} />
    </FormCard>
  );
}
