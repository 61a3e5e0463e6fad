/** When every journey starts: a Friday at noon, UTC. From there the clock runs as usual. */
export const NOW = Date.parse('2027-01-08T12:00:00Z');
