// The previewed rows beside their pins, with those that need a look on top.
import { t } from '@vanward/shared';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapLayout from '../../../../components/layout/map/MapLayout';
import MapList from '../../../../components/layout/map/MapList';
import { ARROW_STEPS } from '../../../../helpers/keys/arrowSteps';
import { moveFocus } from '../../../../helpers/keys/moveFocus';
import { space } from '../../../../theme/tokens';
import RowSheet from '../fixing/RowSheet';
import {
  ownProblems,
  rowKey,
  type ReviewRow,
  type Standing,
} from '../session/rowStanding';
import type { Review } from '../session/useImport';
import PreviewMap from './PreviewMap';
import PreviewRow from './PreviewRow';
import ReviewFooter from './ReviewFooter';
import ReviewHeader from './ReviewHeader';

interface ReviewBoardProps {
  review: Review;
  onColumns: () => void;
  onPlan: (date?: string) => void;
}

export default function ReviewBoard({
  review,
  onColumns,
  onPlan,
}: ReviewBoardProps) {
  const { groups, preview } = review;
  const [chosen, setChosen] = useState<Standing | null>(null);
  const [hovered, setHovered] = useState<string | null>(null);
  const [opened, setOpened] = useState<string | null>(null);
  const [checking, setChecking] = useState(false);
  const filter = chosen && groups[chosen].length > 0 ? chosen : null;
  const all = useMemo(
    () => [
      ...groups.held,
      ...groups.ready,
      ...groups.imported,
      ...groups.untouched,
    ],
    [groups]
  );
  const rows = filter ? groups[filter] : all;
  const openRow = review.progressId
    ? undefined
    : all.find(row => rowKey(row) === opened);

  function openHeldAfter(last: number) {
    const next = groups.held.find(
      row =>
        row.row >= last && rowKey(row) !== opened && ownProblems(row).length > 0
    );
    setChecking(!!next);
    setOpened(next ? rowKey(next) : null);
  }
  function handleClose() {
    setChecking(false);
    setOpened(null);
  }
  return (
    <>
      <MapLayout
        renderMap={insets => (
          <PreviewMap
            rows={rows}
            view={`${preview.sheet} ${filter}`}
            insets={insets}
            hovered={hovered}
            onOpen={setOpened}
          />
        )}
        footer={
          <ReviewFooter
            review={review}
            onCheck={() => openHeldAfter(0)}
            onPlan={onPlan}
          />
        }
      >
        <MapList<ReviewRow>
          aria-label={t('Rows')}
          role="group"
          data={rows}
          keyExtractor={rowKey}
          onKeyDownCapture={event =>
            moveFocus(event, '[data-sheet-row]', ARROW_STEPS)
          }
          windowSize={7}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <ReviewHeader
              review={review}
              filter={filter}
              onFilter={setChosen}
              onColumns={onColumns}
            />
          }
          renderItem={({ item, index }) => (
            <PreviewRow
              row={item}
              first={index === 0}
              onHover={setHovered}
              onOpen={setOpened}
            />
          )}
        />
      </MapLayout>
      {openRow && (
        <RowSheet
          key={opened}
          row={openRow}
          onFix={review.fixRow}
          onFixed={checking ? () => openHeldAfter(openRow.row) : handleClose}
          onClose={handleClose}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: space.l } });
