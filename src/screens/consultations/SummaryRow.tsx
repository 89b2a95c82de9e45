import { AppText } from '../../components/AppText';
import { IconDisc } from '../../components/Disc';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { getSummaryPreview } from '../../domain/summarySections';

interface Props {
  icon: IconName;
  title: string;
  summary: string;
  onPress(): void;
}

/** A row with the first lines of a summary. */
export function SummaryRow({ icon, title, summary, onPress }: Props) {
  return (
    <ListRow hasChevron leading={<IconDisc icon={icon} />} title={title} onPress={onPress}>
      {summary ? (
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {getSummaryPreview(summary)}
        </AppText>
      ) : null}
    </ListRow>
  );
}
