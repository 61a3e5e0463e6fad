import type { Tone } from '@/design/tokens';
import { formatCompact } from '@/features/format';

export const SIDES = ['income', 'spending'] as const;

export const SIDE_TONES = { income: 'good', spending: 'bad' } as const;

export const formatChange = (change: number) => formatCompact(change, { signed: true });

export function changeTone(change: number): Tone {
  if (change === 0) return 'muted';
  return SIDE_TONES[change > 0 ? 'income' : 'spending'];
}
