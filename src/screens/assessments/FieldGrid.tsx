import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Columns } from '../../components/Columns';

/** Fields in rows of two. A last field on its own keeps the width of one column. */
export function FieldGrid({ children }: { children: ReactNode }) {
  const fields = Children.toArray(children);
  return Array.from({ length: Math.ceil(fields.length / 2) }, (_, rowIndex) => (
    <Columns key={rowIndex}>
      {fields[rowIndex * 2]}
      {fields[rowIndex * 2 + 1] ?? <View />}
    </Columns>
  ));
}
