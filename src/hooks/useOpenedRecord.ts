import { useState } from 'react';

/**
 * The first loaded value of `record`. A form edits this snapshot, so that a sync neither changes
 * its fields nor hides another phone's edit from the merge.
 */
export function useOpenedRecord<Value>(record: Value | null | undefined): Value | null | undefined {
  const [opened, setOpened] = useState(record);
  if (!opened && record) {
    setOpened(record);
  }
  return opened ?? record;
}
