import { RowGroup } from './Card';
import { ListRow } from './ListRow';
import type { Option } from './SegmentedControl';
import { Sheet } from './Sheet';

interface Props<Value extends string> {
  title: string;
  options: readonly (Option<Value> & { caption?: string })[];
  value: Value | '';
  onSelect(value: NoInfer<Value>): void;
  onClose(): void;
}

/** One choice from a short list. A long list uses `SearchSheet`. */
export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: Props<Value>) {
  return (
    <Sheet title={title} onClose={onClose}>
      {closeSheet => (
        <RowGroup>
          {options.map(option => (
            <ListRow
              key={option.value}
              title={option.label}
              caption={option.caption}
              isSelected={option.value === value}
              onPress={() => closeSheet(() => onSelect(option.value))}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
