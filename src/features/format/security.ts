import type { Tone } from '@/design/tokens';

/** The game rounds to a tenth, except that a system above zero never shows as null security. */
function roundSecurity(security: number): number {
  return security > 0 && security < 0.05 ? 0.1 : Math.round(security * 10) / 10;
}

/** `0.9`, `0.0`, `-0.4` */
export function formatSecurity(security: number): string {
  return roundSecurity(security).toFixed(1);
}

/** Cyan for high security, orange for low, red for null. */
export function securityTone(security: number): Tone {
  const shown = roundSecurity(security);
  if (shown >= 0.5) return 'accent';
  return shown > 0 ? 'attention' : 'bad';
}
