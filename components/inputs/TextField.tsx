import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentProps, createContext, type ReactElement, use } from 'react';
import { Platform, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { FONTS, RADII, SPACING } from '@/theme/tokens';
import { usePalette } from '@/theme/usePalette';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { FieldLabel } from './FieldLabel';

export const InSheetContext = createContext(false);

/** Phones need this input for a sheet to clear the keyboard. In a browser it throws. */
const sheetInput: TextInputProps['render'] =
  Platform.OS === 'web'
    ? undefined
    : (props) => (
        <BottomSheetTextInput {...(props as ComponentProps<typeof BottomSheetTextInput>)} />
      );

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'ref'> {
  label: string;
  /** The label is spoken but not shown, where a column or an icon already says it. */
  hideLabel?: boolean;
  error?: string;
  /** Script text, set in Courier. */
  isScript?: boolean;
}

export function TextField({
  label,
  hideLabel,
  error,
  isScript,
  contentStyle,
  ...input
}: TextFieldProps): ReactElement {
  const { well } = usePalette();
  const isInSheet = use(InSheetContext);
  return (
    <View className="gap-1">
      {!hideLabel && <FieldLabel label={label} />}
      <TextInput
        dense
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        render={isInSheet ? sheetInput : undefined}
        outlineColor={well}
        outlineStyle={{ borderRadius: RADII.field }}
        style={{
          backgroundColor: well,
          fontSize: 16,
          height: input.multiline ? undefined : SPACING.touch,
        }}
        contentStyle={[
          { paddingLeft: 12, paddingRight: 12, minWidth: 0 },
          input.multiline && {
            paddingTop: 11,
            paddingBottom: 11,
            minHeight: SPACING.touch,
            maxHeight: 132,
          },
          isScript && { fontFamily: FONTS.script },
          contentStyle,
        ]}
        {...input}
      />
      {!!error && (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

export function SearchField(
  props: Pick<TextFieldProps, 'label' | 'value' | 'onChangeText'>,
): ReactElement {
  return (
    <View className="justify-center">
      <TextField
        hideLabel
        placeholder={props.label}
        inputMode="search"
        autoCorrect={false}
        contentStyle={{ paddingLeft: 38 }}
        {...props}
      />
      <View pointerEvents="none" className="absolute left-3">
        <Icon name="search" size={20} color="quiet" />
      </View>
    </View>
  );
}
