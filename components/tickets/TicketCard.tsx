import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { FailureNote } from '@/components/ui/Note';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { saveTicketPicture } from '@/device/ticketPicture';
import { useAction } from '@/hooks/useAction';
import { useTicketWords } from '@/hooks/useTicketWords';
import { colors } from '@/theme/tokens';
import type { Ticket } from '@/types/tickets';
import { BAND_TONES, STATUS_TONES } from '@/utils/ticketWords';
import { TicketQr } from './TicketQr';

const BAND_ICONS = { checkin: 'bonfire', boarding: 'car' } as const;

const SIDE_MARGINS = 32;
/** The band, a name, the number and the status. */
const WORDS_HEIGHT = 150;
const [SMALLEST_QR, LARGEST_QR] = [205, 330];

interface Props {
  ticket: Ticket;
  size: LayoutRectangle;
  /** Shown with a ticket that can be saved. */
  advice: ReactNode;
}

/** The code comes first, so that no name or title, however long, pushes it off a small screen. */
export function TicketCard({ ticket, size, advice }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTicketWords()(ticket);
  const face = useRef<View>(null);
  const { code } = ticket;
  const bandColor = colors[BAND_TONES[ticket.kind]];
  const save = useAction(async () => code && saveTicketPicture({ ...words, code, bandColor }, face));
  const room = Math.max(
    SMALLEST_QR,
    Math.min(LARGEST_QR, size.width - SIDE_MARGINS, size.height - WORDS_HEIGHT),
  );
  return (
    <View className="w-full max-w-md gap-3 self-center px-4 py-3">
      <View className="overflow-hidden rounded-3xl bg-surface">
        <View ref={face} collapsable={false} className="items-center bg-surface pb-4">
          <View
            className="flex-row items-center justify-center gap-2 self-stretch px-4 py-2.5"
            style={{ backgroundColor: bandColor }}
          >
            <Icon name={BAND_ICONS[ticket.kind]} color={colors.surface} />
            <Text variant="strong" tone="surface">
              {words.kind}
            </Text>
          </View>
          {code ? (
            <TicketQr code={code} room={room} label={t('tickets.qrOf', { name: words.name })} />
          ) : (
            <View className="items-center justify-center gap-3 px-6 py-4" style={{ minHeight: room }}>
              <Icon
                name={ticket.status === 'pending' ? 'pause-circle-outline' : 'close-circle-outline'}
                size={60}
                color={colors.faint}
              />
              <Text tone="secondary" className="text-center">
                {words.whyNoCode}
              </Text>
            </View>
          )}
          <Text variant="hero" className="px-4 text-center">
            {words.name}
          </Text>
          <View
            aria-live="polite"
            className="flex-row flex-wrap items-center justify-center gap-x-2 px-4 py-1.5"
          >
            <Text variant="strong" selectable>
              {words.number}
            </Text>
            <Pill tone={STATUS_TONES[ticket.status]} label={words.status} />
          </View>
          <Text variant="small" tone="secondary" className="px-4 text-center">
            {words.lines.join('\n')}
          </Text>
        </View>
        {words.remarks.map((remark) => (
          <View key={remark} className="border-t border-line px-4 py-3">
            <Text variant="small">{remark}</Text>
          </View>
        ))}
      </View>
      {code !== null && (
        <>
          {advice}
          <Button
            kind="soft"
            icon="download-outline"
            label={t('tickets.savePicture')}
            isBusy={save.isBusy}
            onPress={save.run}
          />
          <FailureNote error={save.error} />
        </>
      )}
    </View>
  );
}
