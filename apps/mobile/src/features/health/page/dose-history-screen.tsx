import { joinParts } from '@pet-records/domain/formatting/text';
import { formatDoseCounts } from '@pet-records/domain/treatments/dose-count-text';
import type { DoseCounts } from '@pet-records/domain/treatments/dose-counts';
import { countAllDoses, listDoseHistory } from '@pet-records/domain/treatments/dose-history';
import { getDoseKey } from '@pet-records/domain/treatments/doses';
import type { Treatment } from '@pet-records/domain/treatments/treatment';
import { type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useAction } from '../../../shared/actions/use-action';
import { DoseActionsProvider } from '../../../shared/doses/dose-actions';
import { DOSE_AVATAR_SIZE, DoseRow } from '../../../shared/doses/dose-row';
import { NotFoundScreen } from '../../../shared/navigation/not-found-screen';
import { goBack } from '../../../shared/navigation/routes';
import { PetAvatar } from '../../../shared/pets/pet-avatar';
import { useTreatmentName } from '../../../shared/treatments/use-treatment-name';
import { useAppSelector, useFormatter } from '../../../store/hooks';
import { selectLocalTime } from '../../../store/household/household-time';
import { runIncrementalTask } from '../../../store/tasks/time-slicer';
import { CardList } from '../../../ui/card-list';
import { ListChecks } from '../../../ui/icons';
import { ListRow } from '../../../ui/list-row';
import { BackHeader, Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/status-views';
import { useRouteTreatment } from '../use-route-treatment';

/** A schedule can have millions of past occurrences, so they are listed as the user scrolls. */
const PAGE_SIZE = 100;

/** The counts cover the whole history, so they arrive after the first rows. */
function HistoryHeader({ treatment }: { treatment: Treatment }): ReactNode {
  const formatter = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const { runAction } = useAction({ isCancelable: true });
  const [counts, setCounts] = useState<DoseCounts>();
  const startCount = useEffectEvent(() =>
    runAction(async ({ reportProgressAndYield }) => {
      const task = countAllDoses(treatment, time);
      setCounts(
        await runIncrementalTask(task, 'treatments.doses.historyTitle', reportProgressAndYield),
      );
    }),
  );
  useEffect(() => startCount(), [treatment, time]);
  const texts = counts && formatDoseCounts(counts, formatter);
  return (
    <ListRow
      leading={<PetAvatar pet={treatment.pet} size={DOSE_AVATAR_SIZE} />}
      title={joinParts(useTreatmentName(treatment), treatment.pet.name)}
      subtitle={texts && joinParts(texts.summary, texts.breakdown)}
    />
  );
}

function DoseHistory({ treatment }: { treatment: Treatment }): ReactNode {
  const { formatMessage } = useFormatter();
  const time = useAppSelector(selectLocalTime);
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const doses = useMemo(
    () => listDoseHistory(treatment, time, maxCount),
    [treatment, time, maxCount],
  );
  return (
    <CardList
      data={doses}
      keyExtractor={getDoseKey}
      renderRow={(dose) => <DoseRow dose={dose} leading={null} />}
      onEndReached={() => setMaxCount(doses.length + PAGE_SIZE)}
      ListHeaderComponent={<HistoryHeader treatment={treatment} />}
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          title={formatMessage('treatments.doses.emptyTitle')}
          message={formatMessage('treatments.doses.emptyMessage')}
        />
      }
    />
  );
}

export function DoseHistoryScreen(): ReactNode {
  const { formatMessage } = useFormatter();
  const treatment = useRouteTreatment();
  if (!treatment) return <NotFoundScreen />;
  return (
    <Screen>
      <BackHeader title={formatMessage('treatments.doses.historyTitle')} onBack={goBack} />
      <DoseActionsProvider>
        <DoseHistory treatment={treatment} />
      </DoseActionsProvider>
    </Screen>
  );
}
