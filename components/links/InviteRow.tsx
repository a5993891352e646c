import { type ReactNode, useState } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SharedLink } from '@/types/links';
import { OneUseLink } from './OneUseLink';

interface Props {
  label: string;
  /** What the link lets its user do. */
  lead: string;
  invite(attemptId: string): Promise<SharedLink>;
}

/** Makes a one-use link and shows it. */
export function InviteRow({ label, lead, invite }: Props): ReactNode {
  const [link, setLink] = useState<SharedLink>();
  return (
    <>
      <ActionRow
        icon="person-add-outline"
        label={label}
        perform={async (attemptId) => setLink(await invite(attemptId))}
      />
      {link && (
        <Sheet title={label} onClose={() => setLink(undefined)}>
          <OneUseLink link={link} lead={lead} />
        </Sheet>
      )}
    </>
  );
}
