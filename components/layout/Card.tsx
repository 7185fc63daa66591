import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../Text';

export function Divider(): ReactElement {
  return <View className="ml-gutter bg-line" style={{ height: StyleSheet.hairlineWidth }} />;
}

/** Rows on one rounded surface, with hairlines between them. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** Fields on one rounded surface. */
export function FormCard({ children }: { children: ReactNode }): ReactElement {
  return <View className="gap-3 rounded-card bg-surface p-3.5">{children}</View>;
}

interface SliceProps {
  isFirst: boolean;
  isLast: boolean;
  testID?: string;
  children: ReactNode;
}

/** One row of a card that a long list draws piece by piece. */
export function CardSlice({ isFirst, isLast, testID, children }: SliceProps): ReactElement {
  return (
    <View
      testID={testID}
      className={`overflow-hidden bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

interface SectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="label" role="heading" className="px-1 uppercase tracking-[0.4px]">
        {title}
      </Text>
      {children}
      {footnote && (
        <Text variant="caption" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
