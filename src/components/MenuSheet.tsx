import type { ReactNode } from 'react';
import { RowGroup } from './Card';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  caption?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface Props {
  title: string;
  subtitle?: string;
  /** A false entry is left out, so that a condition can stand in the list. */
  actions: readonly (MenuAction | false)[];
  onClose(): void;
  /** Above the actions. */
  children?: ReactNode;
}

/** A sheet of actions. The chosen one runs after the sheet has closed. */
export function MenuSheet({ actions, children, ...sheetProps }: Props) {
  return (
    <Sheet {...sheetProps}>
      {closeSheet => (
        <>
          {children}
          <RowGroup>
            {actions
              .filter(action => action !== false)
              .map(({ label, caption, icon, isDestructive, onPress }) => (
                <ListRow
                  key={label}
                  title={label}
                  caption={caption}
                  titleColor={isDestructive ? 'danger' : 'text'}
                  leading={
                    <IconDisc icon={icon} size={34} tone={isDestructive ? 'danger' : 'success'} />
                  }
                  onPress={() => closeSheet(() => onPress())}
                />
              ))}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}
