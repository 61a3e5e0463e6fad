import { formatSpan } from '@/features/format';
import { HOUR, SECOND } from '@/features/time';
import { useNow } from '@/hooks/useNow';

function SecondsLeft({ endsAt }: { endsAt: number }) {
  return formatSpan(endsAt - useNow(SECOND));
}

/** The time left, inside text. In its last hour it shows seconds, and so keeps its own time. */
export function Countdown({ endsAt, now }: { endsAt: number; now: number }) {
  return endsAt - now < HOUR ? <SecondsLeft endsAt={endsAt} /> : formatSpan(endsAt - now);
}
