import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { resetReveal, startReveal } from '@/api/community';
import { CampScreen } from '@/components/camps/CampScreen';
import { RevealStage } from '@/components/teams/RevealStage';
import { Button } from '@/components/ui/Button';
import { ChoiceField } from '@/components/ui/Fields';
import { Loaded } from '@/components/ui/Loaded';
import { FailureNote } from '@/components/ui/Note';
import { Scroller } from '@/components/ui/Scroller';
import { useContent } from '@/hooks/campContent';
import { bothLoaded } from '@/hooks/lists';
import { useReveal } from '@/hooks/reveal';
import { useAction } from '@/hooks/useAction';
import type { Reveal, Team } from '@/types/community';
import type { ScreenProps } from '@/types/navigation';

function RevealControls({ reveal: { campId, state }, teams }: { reveal: Reveal; teams: Team[] }): ReactNode {
  const { t } = useTranslation();
  const [pickedId, setPickedId] = useState('');
  const leaders = new Map(teams.filter(({ rank }) => rank === 1).map(({ id, name }) => [id, name]));
  const isIdle = state === 'idle';
  const { run, isBusy, error } = useAction(
    () => (isIdle ? startReveal(campId, leaders.has(pickedId) ? pickedId : undefined) : resetReveal(campId)),
    {
      refresh: ['reveal', 'teams'],
    },
  );
  // With no button in the countdown, a second tap on Start cannot reset it.
  if (state === 'countdown') return null;
  return (
    <View className="gap-3">
      {isIdle && leaders.size > 1 && (
        <ChoiceField
          label={t('reveal.tie')}
          options={[...leaders.keys()]}
          labelOf={(id) => leaders.get(id) ?? ''}
          value={pickedId}
          onChange={setPickedId}
        />
      )}
      <FailureNote error={error} />
      <Button
        kind={isIdle ? 'filled' : 'soft'}
        label={t(isIdle ? 'reveal.start' : 'reveal.reset')}
        isBusy={isBusy}
        onPress={run}
      />
    </View>
  );
}

export function RevealScreen({ route }: ScreenProps<'Reveal'>): ReactNode {
  const { t } = useTranslation();
  const { campId } = route.params;
  const stage = bothLoaded(useReveal(campId), useContent('teams', campId));
  return (
    <CampScreen campId={campId} onlyFor="members" title={t('reveal.title')}>
      {({ role }) => (
        <Loaded from={stage}>
          {([reveal, teams]) => (
            <Scroller className="bg-surface" contentContainerClassName="grow justify-center gap-8 p-4">
              <RevealStage reveal={reveal} teams={teams} />
              {role === 'organizer' && <RevealControls reveal={reveal} teams={teams} />}
            </Scroller>
          )}
        </Loaded>
      )}
    </CampScreen>
  );
}
