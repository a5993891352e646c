import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createGateLink } from '@/api/passes';
import { LinkCard } from '@/components/links/LinkCard';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { FailureNote, Note } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { type GateLink, type GatePass, PAIRING_MINUTES } from '@/types/passes';

/** `madeAt` is by this device's clock, which may differ from the server's. */
type ShownLink = GateLink & { madeAt: number };

interface CodeProps {
  link: ShownLink;
  passes: GatePass[];
  onClose(): void;
}

function CodeSheet({ link, passes, onClose }: CodeProps): ReactNode {
  const { t } = useTranslation();
  const paired = passes.filter(({ linkId }) => linkId === link.id).reverse();
  return (
    <Sheet
      title={link.group ?? t('passes.codeTitle')}
      onClose={onClose}
      footer={
        <View
          role="status"
          aria-live="polite"
          className="flex-row flex-wrap items-center gap-1.5 border-t border-line px-4 py-3"
        >
          <Text variant="label" tone="secondary">
            {t(paired.length > 0 ? 'passes.joined' : 'passes.waiting')}
          </Text>
          {paired.map(({ id, name }) => (
            <Pill key={id} tone="success" label={name} />
          ))}
        </View>
      }
    >
      <View className="gap-2 px-4">
        <Text variant="small" tone="secondary" className="text-center">
          {t('passes.howTo', { count: minutesLeft(link, useNow(5000)) })}
        </Text>
        <LinkCard link={link} />
      </View>
    </Sheet>
  );
}

const minutesLeft = ({ madeAt }: ShownLink, now: number): number =>
  PAIRING_MINUTES - Math.max(0, Math.floor((now - madeAt) / 60_000));

interface Props {
  campId: string;
  groups: string[];
  passes: GatePass[];
}

/** Shows the code that pairs volunteers' phones, and the same one again for as long as it works. */
export function PairingCode({ campId, groups, passes }: Props): ReactNode {
  const { t } = useTranslation();
  const now = useNow(5000);
  const [link, setLink] = useState<ShownLink>();
  const [sheet, setSheet] = useState<'groups' | 'code'>();
  const isLive =
    link &&
    minutesLeft(link, now) > 0 &&
    !passes.some(({ linkId, revokedAt }) => linkId === link.id && revokedAt);
  const { run, isBusy, error } = useAction(async (group: string | null) => {
    if (!isLive || link.group !== group)
      setLink({ ...(await createGateLink(campId, group ?? undefined)), madeAt: Date.now() });
    setSheet('code');
  });
  const close = (): void => setSheet(undefined);

  return (
    <View className="gap-3 bg-surface p-4">
      <Text variant="small" tone="secondary">
        {t('passes.lead')}
      </Text>
      {sheet === 'code' && !isLive && <Note tone="warning" text={t('passes.codeEnded')} />}
      {sheet !== 'groups' && <FailureNote error={error} />}
      <Button icon="qr-code-outline" label={t('passes.show')} isBusy={isBusy} onPress={() => run(null)} />
      {groups.length > 0 && (
        <Button
          kind="soft"
          icon="people-outline"
          label={t('passes.forGroup')}
          onPress={() => setSheet('groups')}
        />
      )}
      {sheet === 'groups' && (
        <Sheet title={t('passes.forGroup')} onClose={close}>
          <View className="gap-2 px-4 pb-2">
            <Text variant="small" tone="secondary">
              {t('passes.groupHint')}
            </Text>
            <FailureNote error={error} />
          </View>
          {groups.map((group) => (
            <MenuRow key={group} icon="people-outline" label={group} onPress={() => run(group)} />
          ))}
        </Sheet>
      )}
      {sheet === 'code' && isLive && <CodeSheet link={link} passes={passes} onClose={close} />}
    </View>
  );
}
