import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pill, type TintTone } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useTicketWords } from '@/hooks/useTicketWords';
import { colors } from '@/theme/tokens';
import type { Ticket } from '@/types/tickets';
import { TicketQr } from './TicketQr';

export const STATUS_TONES: Record<Ticket['status'], TintTone> = {
  pending: 'warning',
  confirmed: 'action',
  checkedIn: 'success',
  boarded: 'success',
  cancelled: 'danger',
};

const BANDS = {
  checkin: { icon: 'bonfire', ground: 'bg-action' },
  boarding: { icon: 'car', ground: 'bg-warning' },
} as const;

const SIDE_MARGINS = 32;
const FRAME_HEIGHT = 180;
const LINE_HEIGHT = 20;
const SMALLEST_QR = 205;

export function TicketCard({ ticket, size }: { ticket: Ticket; size: LayoutRectangle }): ReactNode {
  const { t } = useTranslation();
  const { kind, name, number, status, lines } = useTicketWords()(ticket);
  const { icon, ground } = BANDS[ticket.kind];
  const room = Math.max(
    SMALLEST_QR,
    Math.min(size.width - SIDE_MARGINS, size.height - FRAME_HEIGHT - lines.length * LINE_HEIGHT),
  );
  return (
    <View className="grow justify-center px-4 pt-3">
      <View className="items-center overflow-hidden rounded-3xl bg-surface pb-4">
        <View className={`flex-row items-center justify-center gap-2 self-stretch px-4 py-2.5 ${ground}`}>
          <Icon name={icon} color={colors.surface} />
          <Text variant="strong" tone="surface">
            {kind}
          </Text>
        </View>
        <Text variant="hero" className="px-4 pt-3 text-center">
          {name}
        </Text>
        <Text variant="small" tone="secondary" className="px-4 text-center">
          {lines.join('\n')}
        </Text>
        {ticket.code ? (
          <TicketQr code={ticket.code} room={room} label={t('tickets.qrOf', { name })} />
        ) : (
          <View className="items-center justify-center gap-3 px-8" style={{ minHeight: room }}>
            <Icon
              name={ticket.status === 'pending' ? 'pause-circle-outline' : 'close-circle-outline'}
              size={60}
              color={colors.faint}
            />
            <Text tone="secondary" className="text-center">
              {t(ticket.status === 'pending' ? 'tickets.heldHint' : 'tickets.cancelledHint')}
            </Text>
          </View>
        )}
        <Text variant="strong" selectable className="mb-1.5">
          {number}
        </Text>
        <View aria-live="polite">
          <Pill tone={STATUS_TONES[ticket.status]} label={status} />
        </View>
      </View>
    </View>
  );
}
