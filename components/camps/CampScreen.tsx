import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Command } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loaded } from '@/components/ui/Loaded';
import { Screen, type ScreenFrame } from '@/components/ui/Screen';
import { useCamp } from '@/hooks/camps';
import type { Camp, CampRole } from '@/types/camps';

const ADMITS: Record<'members' | 'organizers', CampRole[]> = {
  members: ['member', 'organizer'],
  organizers: ['organizer'],
};

interface Props extends ScreenFrame {
  campId: string;
  /** Only explains the refusal: the server is what enforces it. */
  onlyFor?: keyof typeof ADMITS;
  organizerCommand?: Command | false;
  children(camp: Camp): ReactNode;
}

/** A screen that belongs to one camp. */
export function CampScreen({ campId, onlyFor, organizerCommand, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const camp = useCamp(campId);
  return (
    <Screen
      subtitle={camp.data?.title}
      command={camp.data?.role === 'organizer' && organizerCommand}
      {...frame}
    >
      <Loaded from={camp}>
        {(loaded) =>
          onlyFor && !ADMITS[onlyFor].includes(loaded.role) ? (
            <EmptyState icon="lock-closed-outline" text={t(`camp.onlyFor.${onlyFor}`)} />
          ) : (
            children(loaded)
          )
        }
      </Loaded>
    </Screen>
  );
}
