import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchBox } from '@/components/ui/Input';
import { ListRow } from '@/components/ui/ListRow';
import { Loaded } from '@/components/ui/Loaded';
import { Note } from '@/components/ui/Note';
import { Portrait } from '@/components/ui/Portrait';
import { Sheet } from '@/components/ui/Sheet';
import { describePerson } from '@/hooks/describeAttempt';
import { useLookUp } from '@/hooks/gate';
import { useCameraCover } from '@/hooks/useCameraReadings';
import type { Desk } from '@/hooks/useScanDesk';
import { useSettled } from '@/hooks/useSettled';
import { findingOn } from '@/utils/findings';
import { PersonState } from './PersonState';

interface Props {
  desk: Desk;
  onClose(): void;
}

const FEWEST_LETTERS = 2;

function Matches({ desk: { station, begin }, search, onClose }: Props & { search: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Loaded from={useLookUp(station, search)}>
      {({ items, hasMore }) => (
        <>
          {items.length === 0 && <EmptyState icon="search-outline" text={t('scanner.lookUp.noMatch')} />}
          {items.map((person) => (
            <ListRow
              key={person.id}
              leading={<Portrait name={person.personName} />}
              title={person.personName}
              detail={describePerson(t, person)}
              tags={<PersonState person={person} />}
              onPress={() => {
                begin({ station, presented: { type: 'finding', finding: findingOn(station, person) } });
                onClose();
              }}
            />
          ))}
          {hasMore && (
            <View className="px-4 pt-3">
              <Note text={t('scanner.lookUp.more')} />
            </View>
          )}
        </>
      )}
    </Loaded>
  );
}

/** For someone with no ticket to show. Picking them admits nobody: the Scanner then asks. */
export function LookUpSheet({ desk, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const [text, setText] = useState('');
  const search = useSettled(text.trim());
  useCameraCover();
  return (
    <Sheet title={t('scanner.lookUp.title')} onClose={onClose}>
      {/* Tall from the start, so that the field and the rows stay put as the matches change. */}
      <View style={{ minHeight: height * 0.8 }}>
        <View className="px-4 py-2">
          <SearchBox autoFocus label={t('scanner.lookUp.field')} value={text} onChange={setText} />
        </View>
        {search.length < FEWEST_LETTERS ? (
          <EmptyState icon="search-outline" text={t('scanner.lookUp.hint')} />
        ) : (
          <Matches desk={desk} search={search} onClose={onClose} />
        )}
      </View>
    </Sheet>
  );
}
