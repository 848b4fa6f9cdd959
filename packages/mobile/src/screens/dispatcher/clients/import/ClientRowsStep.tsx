// What importing a sheet of clients would do, row by row.
import { formatCount, labelled, t, type ClientSheetRow } from '@vanward/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { FailureBanner } from '../../../../components/forms';
import ScreenFrame from '../../../../components/layout/ScreenFrame';
import {
  Badge,
  Banner,
  Button,
  Card,
  ListRow,
  PageControls,
  StatRow,
  StatTile,
  SwitchRow,
  useToast,
} from '../../../../components/ui';
import type { Tone } from '../../../../theme/themes';
import ClientSheet from '../form/ClientSheet';
import type { ImportStepProps } from './useClientImport';

type Standing = ClientSheetRow['action'] | 'held' | 'imported';

const standingLooks = (): [Standing, string, Tone][] => [
  ['create', t('New'), 'success'],
  ['update', t('Changed'), 'info'],
  ['unchanged', t('Same'), 'neutral'],
  ['imported', t('Imported', { context: 'clients' }), 'success'],
  ['held', t('To fix'), 'progress'],
];
const PAGE_SIZE = 50;

const describeChanges = ({ changes }: ClientSheetRow) =>
  changes.map(({ label, from, to }) =>
    labelled(label, from ? `${from} → ${to}` : to)
  );

export default function ClientRowsStep({
  session,
  preview,
  onDone,
  onBack,
}: ImportStepProps) {
  const toast = useToast();
  const [trustsPins, setTrustsPins] = useState(false);
  const [saved, setSaved] = useState(new Set<ClientSheetRow>());
  const [fixing, setFixing] = useState<ClientSheetRow>();
  const [view, setView] = useState<{ standing?: Standing; page: number }>({
    page: 1,
  });

  function standingOf(row: ClientSheetRow): Standing {
    if (saved.has(row)) return 'imported';
    return row.problems.length > 0 && !(trustsPins && row.onlyPinInDoubt)
      ? 'held'
      : row.action;
  }
  const rowsThatAre = (...standings: Standing[]) =>
    standings.flatMap(standing =>
      preview.rows.filter(row => standingOf(row) === standing)
    );
  const [ready, held] = [rowsThatAre('update', 'create'), rowsThatAre('held')];
  const listed = view.standing
    ? rowsThatAre(view.standing)
    : [...held, ...ready, ...rowsThatAre('imported', 'unchanged')];
  const page = Math.min(view.page, Math.ceil(listed.length / PAGE_SIZE));
  const doubtful = preview.rows.filter(
    row => row.onlyPinInDoubt && !saved.has(row)
  ).length;

  async function handleImport() {
    if (!(await session.save(ready))) return;
    toast({
      message: t(
        '{count, plural, one {Imported # client} other {Imported # clients}}',
        { count: ready.length }
      ),
    });
    if (held.length === 0) onDone();
    else setSaved(new Set([...saved, ...ready]));
  }

  const renderRow = (row: ClientSheetRow) => {
    const standing = standingOf(row);
    const [, label, tone] = standingLooks().find(
      ([each]) => each === standing
    )!;
    const remarks = standing === 'held' ? row.problems : describeChanges(row);
    return (
      <ListRow
        key={row.row}
        title={row.name || t('Row {number}', { number: row.row })}
        detail={[
          [t('Row {number}', { number: row.row }), row.address]
            .filter(Boolean)
            .join(' · '),
          ...remarks,
        ].join('\n')}
        detailTone={standing === 'held' ? 'progress' : 'neutral'}
        aside={<Badge label={label} tone={tone} />}
        onPress={
          standing === 'held' && row.action === 'create'
            ? () => setFixing(row)
            : undefined
        }
      />
    );
  };

  const footer = (
    <>
      <FailureBanner pinned failure={session.failure} />
      {ready.length > 0 ? (
        <Button
          large
          label={t(
            '{count, plural, one {Import # client} other {Import # clients}}',
            { count: ready.length }
          )}
          busy={!!session.progressId}
          onPress={handleImport}
        />
      ) : (
        <Button large variant="secondary" label={t('Done')} onPress={onDone} />
      )}
    </>
  );
  return (
    <ScreenFrame
      title={t('Import clients')}
      subtitle={session.fileName}
      footer={footer}
      onBack={onBack}
    >
      <StatRow>
        {standingLooks()
          .filter(
            ([standing]) =>
              standing === view.standing || rowsThatAre(standing).length > 0
          )
          .map(([standing, label]) => (
            <StatTile
              key={standing}
              label={label}
              value={formatCount(rowsThatAre(standing).length)}
              selected={view.standing === standing}
              onPress={() =>
                setView({
                  standing: view.standing === standing ? undefined : standing,
                  page: 1,
                })
              }
            />
          ))}
      </StatRow>
      {preview.notices.map(notice => (
        <Banner key={notice} tone="neutral" message={notice} />
      ))}
      {doubtful > 0 && (
        <SwitchRow
          flush
          label={t(
            '{count, plural, one {Accept # doubtful pin} other {Accept # doubtful pins}}',
            { count: doubtful }
          )}
          detail={t('A client’s pin can be moved later.')}
          value={trustsPins}
          onChange={setTrustsPins}
        />
      )}
      {listed.length > 0 && (
        <View>
          {listed.length > PAGE_SIZE && (
            <PageControls
              page={page}
              pageSize={PAGE_SIZE}
              total={listed.length}
              onChange={next => setView({ ...view, page: next })}
            />
          )}
          <Card rows>
            {listed
              .slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)
              .map(renderRow)}
          </Card>
        </View>
      )}
      {fixing && (
        <ClientSheet
          draft={fixing.client}
          onSaved={() => setSaved(new Set([...saved, fixing]))}
          onClose={() => setFixing(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
