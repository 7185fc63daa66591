import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADII } from '@/theme/tokens';
import { nameKey } from '@/utils/text';

import { Button } from '../Button';
import { ColorDot } from '../ColorDot';
import { SearchField, TextField } from '../inputs/TextField';
import { Divider } from '../layout/Card';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { type Answerable, type ListQuestion, type TextQuestion, useQuestion } from './questions';

/** A longer list gets a search field. */
const SHORT_LIST = 16;

function Buttons({ answer, children }: Answerable & { children?: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap-reverse justify-end gap-2 px-gutter">
      <Button kind="plain" label="Cancel" onPress={answer} />
      {children}
    </View>
  );
}

function ListAnswer({
  options,
  selected,
  answer,
}: ListQuestion<unknown> & Answerable): ReactElement {
  const [search, setSearch] = useState('');
  const matches = options.filter(({ label, detail = '' }) =>
    nameKey(`${label} ${detail}`).includes(nameKey(search)),
  );
  return (
    <>
      {options.length > SHORT_LIST && (
        <View className="px-gutter">
          <SearchField label="Search" value={search} onChangeText={setSearch} />
        </View>
      )}
      <FlatList
        data={matches}
        initialNumToRender={SHORT_LIST}
        keyboardShouldPersistTaps="handled"
        style={{ flexGrow: 0 }}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text tone="quiet" className="p-gutter">
            Nothing matches.
          </Text>
        }
        renderItem={({ item: { value, label, detail = '', icon, color, isAction } }) => (
          <ListRow
            role={isAction ? 'button' : 'radio'}
            tone={isAction ? 'accent' : undefined}
            title={label}
            details={[detail]}
            icon={icon}
            leading={color && <ColorDot color={color} />}
            checked={isAction ? undefined : value === selected}
            onPress={() => answer(value)}
          />
        )}
      />
      <Buttons answer={answer} />
    </>
  );
}

function TextAnswer({
  label,
  initial,
  parse,
  answer,
}: TextQuestion<unknown> & Answerable): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  function save(): void {
    const parsed = parse(text);
    if (parsed.ok) answer(parsed.value);
    else setError(parsed.reason);
  }
  return (
    <>
      <View className="px-gutter">
        <TextField
          autoFocus
          selectTextOnFocus
          label={label}
          value={text}
          error={error}
          onChangeText={setText}
          onSubmitEditing={save}
        />
      </View>
      <Buttons answer={answer}>
        <Button label="Save" onPress={save} />
      </Buttons>
    </>
  );
}

export function QuestionHost(): ReactNode {
  const { question } = useQuestion();
  const keyboardHeight = useKeyboardHeight();
  if (!question) return null;
  const { id, title, message, answer } = question;
  return (
    <View className="absolute inset-x-0 top-0" style={{ bottom: keyboardHeight }}>
      <Dialog
        key={id}
        visible
        dismissable={!('parse' in question)}
        dismissableBackButton
        onDismiss={() => answer()}
        style={{
          alignSelf: 'center',
          width: '90%',
          maxWidth: 420,
          maxHeight: '92%',
          borderRadius: RADII.pill,
        }}
      >
        <View role="dialog" aria-modal aria-label={title} className="shrink gap-3 px-1 pb-gutter">
          <View className="gap-1.5 px-gutter">
            <Text variant="title" role="heading" numberOfLines={3}>
              {title}
            </Text>
            {!!message && <Text tone="quiet">{message}</Text>}
          </View>
          {'options' in question && <ListAnswer {...question} />}
          {'parse' in question && <TextAnswer {...question} />}
          {'answers' in question && (
            <Buttons answer={answer}>
              {question.answers.map(({ value, label, kind }) => (
                <Button key={label} label={label} kind={kind} onPress={() => answer(value)} />
              ))}
            </Buttons>
          )}
        </View>
      </Dialog>
    </View>
  );
}
