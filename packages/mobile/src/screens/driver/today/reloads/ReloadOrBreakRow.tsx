// A reload or the break among the day's stops. A reload opens the list of what to load.
import type { ReloadOrBreak } from '@vanward/shared';
import { useState } from 'react';
import { reloadOrBreakWords } from '../../../../helpers/words/reloadWords';
import {
  AppText,
  FormSheet,
  IconTile,
  ListRow,
} from '../../../../components/ui';
import { useMember, useOrganisation } from '../../../../hooks/useMembership';
import type { Stop } from '../../parts/useMyDay';
import GoodsList from './GoodsList';

interface ReloadOrBreakRowProps {
  step: ReloadOrBreak;
  /** All of the day's. */
  stops: Stop[];
}

export default function ReloadOrBreakRow({
  step,
  stops,
}: ReloadOrBreakRowProps) {
  const [open, setOpen] = useState(false);
  const { icon, title, detail, time } = reloadOrBreakWords(
    step,
    useMember(),
    useOrganisation()
  );
  const hasGoods = step.kind === 'reload' && step.toLoad.length > 0;
  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={icon}
            tone={hasGoods ? 'info' : 'neutral'}
            size={28}
          />
        }
        title={title}
        detail={detail}
        trailing={
          <AppText variant="row" tabular>
            {time}
          </AppText>
        }
        onPress={hasGoods ? () => setOpen(true) : undefined}
      />
      {open && hasGoods && (
        <FormSheet
          title={title}
          subtitle={detail}
          onClose={() => setOpen(false)}
        >
          <GoodsList reload={step} stops={stops} />
        </FormSheet>
      )}
    </>
  );
}
